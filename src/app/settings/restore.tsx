import type { ReactNode } from "react";
import { RestoreFlow } from "@/components/backup/RestoreFlow";
import { Page } from "@/components/common/Page";
import { useRestoreBackup } from "@/hooks/backup/useRestoreBackup";
import { useCloseScreen } from "@/hooks/navigation";
import { useStayWhile } from "@/hooks/useStayWhile";

export default function RestoreBackup(): ReactNode {
  const close = useCloseScreen();
  const restoring = useRestoreBackup();
  // Anything written elsewhere in the meantime would be replaced without warning.
  useStayWhile(restoring.isReplacing);
  return (
    <Page overline="Your data" title="Restore a backup">
      <RestoreFlow restoring={restoring} onDone={close} onCancel={close} />
    </Page>
  );
}
