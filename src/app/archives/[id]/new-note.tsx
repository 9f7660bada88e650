import type { ReactNode } from "react";
import { addArchiveNote } from "@/actions/archives/archiveNotes";
import { NoteFields } from "@/components/archives/NoteFields";
import { Page } from "@/components/common/Page";
import { archiveNoteSchema } from "@/domain/archives";
import { dayToText } from "@/domain/days";
import { useRouteId } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

export default function NewNote(): ReactNode {
  const archiveId = useRouteId();
  const addNote = useAction(addArchiveNote);
  const form = useEditorForm({
    schema: archiveNoteSchema,
    initial: { date: dayToText(useToday()), text: "" },
    save: (details) => addNote(archiveId, details),
  });
  return (
    <Page overline="Since then" title="Add a note">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <NoteFields control={form.control} />
      </ScrollBody>
    </Page>
  );
}
