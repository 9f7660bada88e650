import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { KeyDateFields } from "@/components/archives/KeyDateFields";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import type { Archive } from "@/domain/archives";
import { keyDateSchema } from "@/domain/keyDates";
import { useArchive } from "@/hooks/archives";
import { goBack, useRouteId } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

export default function KeyDatePage(): ReactNode {
  return (
    <LoadedPage query={useArchive(useRouteId())} noun="archive">
      {(archive) => <KeyDateForm archive={archive} />}
    </LoadedPage>
  );
}

function KeyDateForm({ archive: { id, keyDates } }: { archive: Archive }): ReactNode {
  const { index, label = "" } = useLocalSearchParams<{ index?: string; label?: string }>();
  const saved = index === undefined ? undefined : keyDates[Number(index)];
  const saveChange = useAction(changeKeyDates);
  const form = useEditorForm({
    schema: keyDateSchema(useToday()),
    initial: { label, date: "", isRemembered: false, ...saved },
    save: (keyDate) => saveChange(id, { remove: saved, add: keyDate }),
  });
  return (
    <Page title="Key date">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <KeyDateFields control={form.control} />
        {saved && (
          <DeleteButton
            verb="Remove"
            noun="date"
            consequence="The archive’s other dates stay."
            action={() => saveChange(id, { remove: saved })}
            onDone={() => form.leave(goBack)}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
