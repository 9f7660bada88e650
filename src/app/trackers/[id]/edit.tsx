import { router } from "expo-router";
import type { ReactNode } from "react";
import { deleteTracker } from "@/actions/trackers/deleteTracker";
import { editTracker } from "@/actions/trackers/editTracker";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { TrackerFields } from "@/components/trackers/TrackerFields";
import { type Tracker, trackerSchema } from "@/domain/trackers";
import { useCloseScreensOf, useRouteId } from "@/hooks/navigation";
import { useTracker } from "@/hooks/trackers";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

export default function EditTracker(): ReactNode {
  return (
    <LoadedPage query={useTracker(useRouteId())} noun="tracker">
      {(tracker) => <EditTrackerForm {...tracker} />}
    </LoadedPage>
  );
}

function EditTrackerForm({ id, title, kind, personId, done, total }: Tracker): ReactNode {
  const saveChanges = useAction(editTracker);
  const remove = useAction(deleteTracker);
  const closeItsScreens = useCloseScreensOf(id);
  const form = useEditorForm({
    schema: trackerSchema,
    initial: { title, kind, personId },
    save: (details) => saveChanges(id, details),
  });
  return (
    <Page overline="Edit" title={title}>
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <TrackerFields control={form.control} />
        {done < total && (
          <Button
            label="Let go of what is open"
            icon="leaf-outline"
            emphasis="quiet"
            onPress={() => router.replace(`/trackers/${id}/let-go`)}
          />
        )}
        <DeleteButton
          noun="tracker"
          consequence="All of its items go with it, ticked or not."
          action={() => remove(id)}
          onDone={() => form.leave(closeItsScreens)}
        />
      </ScrollBody>
    </Page>
  );
}
