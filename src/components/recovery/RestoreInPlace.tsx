import type { ReactNode } from "react";
import type { restoreBackup } from "@/actions/backup/restoreBackup";
import { useRestoreBackup } from "@/hooks/backup/useRestoreBackup";
import { useAndroidBack } from "@/hooks/navigation";
import { askToWait } from "@/hooks/useStayWhile";
import { RestoreFlow } from "../backup/RestoreFlow";
import { Page } from "../common/Page";

interface Props {
  restore?: typeof restoreBackup;
  warning: string | null;
  onDone: () => void;
  onCancel: () => void;
}

/** Restoring where no other screen can be opened: before the welcome, or over a damaged journal. */
export function RestoreInPlace({ restore, ...props }: Props): ReactNode {
  const restoring = useRestoreBackup(restore);

  function leave(): void {
    if (restoring.isReplacing) askToWait();
    else if (restoring.phase.name === "done") props.onDone();
    else props.onCancel();
  }
  useAndroidBack(leave);

  return (
    <Page title="Restore a backup" onBack={leave}>
      <RestoreFlow {...props} restoring={restoring} />
    </Page>
  );
}
