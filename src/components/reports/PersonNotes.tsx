import type { ReactNode } from "react";
import { showNotesAgain } from "@/actions/reports/hideNote";
import type { PersonReport } from "@/domain/reports/personReport";
import { counted } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { TextButton } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { NoteRow } from "./NoteRow";

/** The section is left out when it has nothing true to say. */
export function PersonNotes({ report }: { report: PersonReport }): ReactNode {
  const { person, notes, hiddenNoteCount, isUneventful } = report;
  const showAgain = useAction(showNotesAgain);
  if (notes.length + hiddenNoteCount === 0 && !isUneventful && !person.rest) return null;

  return (
    <Section title="Patterns">
      <RowCard>
        {notes.map((note) => (
          <NoteRow key={note.kind} note={note} person={person} />
        ))}
        {hiddenNoteCount > 0 && (
          <ListRow
            leading={<IconTile name="eye-off-outline" />}
            title={`${counted(hiddenNoteCount, "note")} hidden`}
            trailing={<TextButton label="Show again" onPress={() => showAgain(person.id)} />}
          />
        )}
        {isUneventful && (
          <ListRow
            leading={<IconTile name="checkmark-outline" />}
            title="Nothing stands out"
            detail="A change in your rhythm would show here."
          />
        )}
        {person.rest && (
          <ListRow
            leading={<IconTile name="pause-outline" />}
            title="Notes are paused"
            detail="While their reminders are paused, nothing is noted or suggested."
          />
        )}
      </RowCard>
    </Section>
  );
}
