import type { ReactNode } from "react";
import { addArchiveNote } from "@/actions/archives/archiveNotes";
import { NoteFields } from "@/components/archives/NoteFields";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { type Archive, archiveNoteSchema } from "@/domain/archives";
import { dayToText } from "@/domain/days";
import { placeholdersFor } from "@/domain/farewellWording";
import { useArchive } from "@/hooks/archives";
import { goBack, useRouteId } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { showToast } from "@/state/toast";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

export default function NewNote(): ReactNode {
  return (
    <LoadedPage query={useArchive(useRouteId())} noun="archive">
      {(archive) => <NewNoteForm archive={archive} />}
    </LoadedPage>
  );
}

function NewNoteForm({ archive: { id, reason } }: { archive: Archive }): ReactNode {
  const addNote = useAction(addArchiveNote);
  const form = useEditorForm({
    schema: archiveNoteSchema,
    initial: { date: dayToText(useToday()), text: "" },
    save: (details) => addNote(id, details),
    onSaved() {
      showToast("Kept at the foot of this archive.");
      goBack();
    },
  });
  return (
    <Page overline="Since then" title="Add a note">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <NoteFields control={form.control} placeholder={placeholdersFor(reason).note} />
      </ScrollBody>
    </Page>
  );
}
