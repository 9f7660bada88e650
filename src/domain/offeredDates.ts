import type { FarewellReason } from "./archives";
import { hasYear } from "./birthdays";
import { dayToText } from "./days";
import type { KeyDate } from "./keyDates";
import type { Person } from "./people";

export interface OfferedDate {
  label: string;
  /** Null where the journal cannot know it. */
  date: string | null;
}

const BORN = "Born";
const MET = "We met";
const LAST_IN_TOUCH = "Last in touch";
const DIED = "Died";
const MOVED = "Moved away";
const LEFT = "The day I left";
const NEW_BEGINNING = "A new beginning";

// The first contact in the journal is never offered: it is only when the journal began.
const LABELS: Record<FarewellReason, string[]> = {
  died: [BORN, MET, LAST_IN_TOUCH, DIED],
  "grew-apart": [BORN, MET, LAST_IN_TOUCH],
  moved: [BORN, MET, MOVED],
  "had-to-leave": [MET, LEFT, NEW_BEGINNING],
  other: [BORN, MET, LAST_IN_TOUCH],
};

type Known = Pick<Person, "type" | "birthday" | "lastContactDay">;

/** The dates that suit the reason, less those that the archive has. */
export function offeredDates(
  reason: FarewellReason,
  person: Known | null,
  chosen: readonly KeyDate[],
): OfferedDate[] {
  return LABELS[reason]
    .filter((label) => label !== MET || person?.type !== "family")
    .map((label) => offerFor(label, person))
    .filter(
      (offer) => !chosen.some((one) => beginsAs(one.label, offer.label) || one.date === offer.date),
    );
}

/** True of a key date that belongs to the end of the time together. */
export function isEnding(label: string): boolean {
  return [LAST_IN_TOUCH, DIED, MOVED, LEFT, NEW_BEGINNING].some((one) => beginsAs(label, one));
}

/** "Died at home" is still the date that was offered as "Died". */
function beginsAs(label: string, offered: string): boolean {
  return new RegExp(`^${offered}\\b`, "i").test(label);
}

function offerFor(label: string, person: Known | null): OfferedDate {
  const { birthday = null, lastContactDay = null } = person ?? {};
  if (label === BORN && birthday !== null) {
    return { label: hasYear(birthday) ? BORN : "Birthday", date: birthday };
  }
  const isKnown = label === LAST_IN_TOUCH && lastContactDay !== null;
  return { label, date: isKnown ? dayToText(lastContactDay) : null };
}
