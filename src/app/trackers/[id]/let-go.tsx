import type { ReactNode } from "react";
import { letOpenItemsGo, undoLettingGo } from "@/actions/trackers/letOpenItemsGo";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { letGoSchema, type Tracker } from "@/domain/trackers";
import { counted } from "@/domain/wording";
import { goBack, useRouteId } from "@/hooks/navigation";
import { useTracker } from "@/hooks/trackers";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { showToast } from "@/state/toast";
import { Button } from "@/ui/Button";
import { FormText } from "@/ui/FormText";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";

export default function LetGo(): ReactNode {
  return (
    <LoadedPage query={useTracker(useRouteId())} noun="tracker">
      {(tracker) => <LetGoForm {...tracker} />}
    </LoadedPage>
  );
}

function LetGoForm({ id, title, done, total }: Tracker): ReactNode {
  const letGo = useAction(letOpenItemsGo);
  const undo = useAction(undoLettingGo);
  const form = useEditorForm({
    schema: letGoSchema,
    initial: { letGoReason: "" },
    save: ({ letGoReason }) => letGo(id, letGoReason),
    onSaved(lettingGo) {
      const message = `${counted(lettingGo.length, "item")} let go`;
      showToast(message, { label: "Undo", onPress: () => undo(lettingGo) });
      goBack();
    },
  });
  const open = total - done;
  return (
    <Page overline={title} title="Let go">
      <ScrollBody
        footer={
          <Button
            label={`Let ${counted(open, "item")} go`}
            disabled={open === 0}
            onPress={form.submit}
          />
        }
      >
        <Notice
          icon="leaf-outline"
          title="Not everything has to be done"
          message="Whatever is still open stays in its place and leaves the total. You can reopen any of it later."
        />
        <FormText
          control={form.control}
          name="letGoReason"
          label="A line on why"
          placeholder="Only if you want to say"
          wraps
        />
      </ScrollBody>
    </Page>
  );
}
