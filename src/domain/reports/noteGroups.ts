import { someNames } from "./names";
import { GOOD_NEWS, NOTE_KINDS, type NoteKind, type SummaryNote } from "./patternNotes";

/** Besides the good news. */
const GROUPS_IN_VIEW = 3;

/** Everyone whose highest note is of one kind, as one row. */
export interface NoteGroup {
  kind: NoteKind;
  title: string;
  detail: string;
  notes: SummaryNote[];
  /** Whether it waits behind "Show all". Good news never does. */
  isFolded: boolean;
}

/** A row's title for several people, and what leads in to their names. */
const MERGED: Record<NoteKind, [title: string, leadIn: string]> = {
  "birthday-soon": ["Birthdays soon", ""],
  "longest-quiet": ["Long quiet spells", "With "],
  "long-silence": ["Long silences", "With "],
  "missed-birthday": ["No contact since their birthdays", ""],
  drifting: ["Moved to drifting", ""],
  cooling: ["Recent contacts felt cooler", "With "],
  "often-but-cool": ["Many contacts, but little warmth lately", "With "],
  "frequency-fell": ["Less often in touch in the last 4 weeks", "With "],
  "only-messages": ["Only messages lately", "With "],
  "unsaid-words": ["Still to say", "To "],
  "interval-too-short": ["Reminders that run ahead of your pace", "For "],
  "back-in-touch": ["Back in touch", "With "],
  warming: ["Recent contacts felt warmer", "With "],
};

/** In rank order. Within a group, the notes keep the order that they came in. */
export function groupNotes(allNotes: readonly SummaryNote[]): NoteGroup[] {
  const groups = NOTE_KINDS.flatMap((kind) => {
    const notes = allNotes.filter((note) => note.kind === kind);
    const [first, second] = notes;
    if (!first) return [];
    if (!second) return { kind, notes, title: first.headline, detail: first.evidence };
    const [title, leadIn] = MERGED[kind];
    const detail = leadIn + someNames(notes.map(({ person }) => person.name));
    return { kind, notes, title, detail };
  });
  return groups.map((group, index) => ({
    ...group,
    isFolded: index >= GROUPS_IN_VIEW && !GOOD_NEWS.includes(group.kind),
  }));
}
