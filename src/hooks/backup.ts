import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { checkBackup, type CheckedBackup } from "@/actions/backup/checkBackup";
import { discardStagedBackup } from "@/actions/backup/discardStagedBackup";
import { restoreBackup } from "@/actions/backup/restoreBackup";
import { saveBackup } from "@/actions/backup/saveBackup";
import type { BackupContents } from "@/domain/backup/contents";
import type { Progress } from "@/domain/progress";
import type { PickedFolder } from "@/services/backupFolders";
import { onSystemScreen } from "@/state/lock";
import { useServices } from "@/state/ServicesProvider";
import { showToast } from "@/state/toast";
import { useAction } from "./useAction";

export type Phase =
  | { name: "ready" }
  | { name: "working"; progress?: Progress }
  | { name: "done"; contents: BackupContents };

type RestorePhase = Phase | { name: "checking" } | { name: "checked"; checked: CheckedBackup };

export function useSaveBackup(): { phase: Phase; start: () => Promise<void> } {
  const pickFolder = usePickFolder();
  const save = useAction(saveBackup);
  const [phase, setPhase] = useState<Phase>({ name: "ready" });
  useStayWhile(phase.name === "working");

  async function start(): Promise<void> {
    const place = await pickFolder();
    if (!place) return;
    setPhase({ name: "working" });
    const outcome = await save(place, (progress) => setPhase({ name: "working", progress }));
    setPhase(outcome.ok ? { name: "done", contents: outcome.value } : { name: "ready" });
  }

  return { phase, start };
}

interface Restore {
  phase: RestorePhase;
  choose: () => Promise<void>;
  replace: (checked: CheckedBackup) => Promise<void>;
}

export function useRestoreBackup(): Restore {
  const services = useServices();
  const pickFolder = usePickFolder();
  const check = useAction(checkBackup);
  const restore = useAction(restoreBackup);
  const [phase, setPhase] = useState<RestorePhase>({ name: "ready" });
  // Anything written elsewhere in the meantime would be replaced without warning.
  useStayWhile(phase.name === "working");
  useEffect(() => () => void discardStagedBackup(services), [services]);

  async function choose(): Promise<void> {
    const folder = await pickFolder();
    if (!folder) return;
    setPhase({ name: "checking" });
    const outcome = await check(folder);
    setPhase(outcome.ok ? { name: "checked", checked: outcome.value } : { name: "ready" });
  }

  async function replace(checked: CheckedBackup): Promise<void> {
    setPhase({ name: "working" });
    const outcome = await restore(checked, (progress) => setPhase({ name: "working", progress }));
    setPhase(outcome.ok ? { name: "done", contents: checked.contents } : { name: "ready" });
  }

  return { phase, choose, replace };
}

function usePickFolder(): () => Promise<PickedFolder | null> {
  const { backupFolders } = useServices();
  return () =>
    onSystemScreen(backupFolders.pick).catch(() => {
      showToast("That folder could not be opened. Try another.");
      return null;
    });
}

function useStayWhile(isWorking: boolean): void {
  usePreventRemove(isWorking, () => showToast("Please wait until this has finished."));
}
