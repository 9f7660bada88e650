import type { ReactNode } from "react";
import { editArchiveNote, deleteArchiveNote } from "@/actions/archives/archiveNotes";
import { NoteFields } from "@/components/archives/NoteFields";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { type ArchiveNote, archiveNoteSchema } from "@/domain/archives";
import { useArchiveNote } from "@/hooks/archives";
import { goBack, useRouteId } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

export default function EditNote(): ReactNode {
  return (
    <LoadedPage query={useArchiveNote(useRouteId())} noun="note">
      {(note) => <EditNoteForm note={note} />}
    </LoadedPage>
  );
}

function EditNoteForm({ note }: { note: ArchiveNote }): ReactNode {
  const editNote = useAction(editArchiveNote);
  const deleteNote = useAction(deleteArchiveNote);
  const form = useEditorForm({
    schema: archiveNoteSchema,
    initial: note,
    save: (details) => editNote(note.id, details),
  });
  return (
    <Page overline="Since then" title="Edit note">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <NoteFields control={form.control} />
        <DeleteButton
          noun="note"
          consequence="The letter and the other notes stay."
          action={() => deleteNote(note.id)}
          onDone={() => form.leave(goBack)}
        />
      </ScrollBody>
    </Page>
  );
}
