import { type ReactNode, useState } from "react";
import { RestoreFlow } from "@/components/backup/RestoreFlow";
import { Page } from "@/components/common/Page";
import { useCloseScreen } from "@/hooks/navigation";
import { useStayWhile } from "@/hooks/useStayWhile";
import { ScrollBody } from "@/ui/ScrollBody";

export default function RestoreBackup(): ReactNode {
  const close = useCloseScreen();
  const [isRestoring, setIsRestoring] = useState(false);
  // Anything written elsewhere in the meantime would be replaced without warning.
  useStayWhile(isRestoring);
  return (
    <Page overline="Your data" title="Restore a backup">
      <ScrollBody>
        <RestoreFlow onDone={close} onCancel={close} onWorkingChange={setIsRestoring} />
      </ScrollBody>
    </Page>
  );
}
