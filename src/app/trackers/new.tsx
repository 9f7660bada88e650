import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { createTracker } from "@/actions/trackers/createTracker";
import { Page } from "@/components/common/Page";
import { TrackerFields } from "@/components/trackers/TrackerFields";
import { trackerSchema } from "@/domain/trackers";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

export default function NewTracker(): ReactNode {
  const { personId = null, kind } = useLocalSearchParams<{ personId?: string; kind?: string }>();
  const create = useAction(createTracker);
  const form = useEditorForm({
    schema: trackerSchema,
    initial: { title: "", kind: kind === "experiences" ? kind : "words", personId },
    save: create,
    onSaved: ({ id }) => router.replace(`/trackers/${id}`),
  });
  return (
    <Page overline="To say and to share" title="New tracker">
      <ScrollBody footer={<Button label="Create tracker" onPress={form.submit} />}>
        <TrackerFields control={form.control} />
      </ScrollBody>
    </Page>
  );
}
