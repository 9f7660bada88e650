import { type ComponentProps, type ReactNode, useState } from "react";
import { useAndroidBack } from "@/hooks/navigation";
import { showToast } from "@/state/toast";
import { ScrollBody } from "@/ui/ScrollBody";
import { RestoreFlow } from "../backup/RestoreFlow";
import { Page } from "../common/Page";

/** Restoring where no other screen can be opened: before the welcome, or over a damaged journal. */
export function RestoreInPlace(props: ComponentProps<typeof RestoreFlow>): ReactNode {
  const [isWorking, setIsWorking] = useState(false);

  function leave(): void {
    if (isWorking) showToast("Please wait until this has finished.");
    else props.onCancel();
  }
  useAndroidBack(leave);

  return (
    <Page title="Restore a backup" onBack={leave}>
      <ScrollBody>
        <RestoreFlow {...props} onWorkingChange={setIsWorking} />
      </ScrollBody>
    </Page>
  );
}
