import { pickFolder } from "@/actions/backup/pickFolder";
import type { PickedFolder } from "@/services/backupFolders";
import { onSystemScreen } from "@/state/lock";
import { useAction } from "./useAction";

/** Gives null if the user cancels, or has been told that the folder cannot be opened. */
export function usePickFolder(): () => Promise<PickedFolder | null> {
  const pick = useAction(pickFolder);
  return async () => {
    const outcome = await onSystemScreen(() => pick());
    return outcome.ok ? outcome.value : null;
  };
}
