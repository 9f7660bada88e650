import { useEffect, useState } from "react";
import { type BackupKey, recallKey } from "@/actions/backup/backupKey";
import { checkBackup, type CheckedBackup, findSeal } from "@/actions/backup/checkBackup";
import { discardStagedBackup } from "@/actions/backup/discardStagedBackup";
import type { restoreBackup } from "@/actions/backup/restoreBackup";
import type { BackupContents } from "@/domain/backup/contents";
import type { Seal } from "@/domain/backup/seal";
import type { OnStep } from "@/domain/backup/steps";
import type { PickedFolder } from "@/services/backupFolders";
import { useServices } from "@/state/ServicesProvider";
import { useAction } from "../useAction";
import { useForgetJournal } from "../useForgetJournal";
import { usePickFolder } from "../usePickFolder";
import { type LongWork, useLongWork } from "./useLongWork";
import type { TryPassphrase } from "./usePassphraseForm";

type Phase =
  | { name: "ready" }
  | { name: "sealed"; folder: PickedFolder; seal: Seal }
  | { name: "checked"; checked: CheckedBackup }
  | { name: "done"; contents: BackupContents };

interface Restoring {
  phase: Phase;
  work: LongWork;
  choose: () => Promise<void>;
  unlock: TryPassphrase;
  replace: (checked: CheckedBackup) => Promise<void>;
}

export function useRestoreBackup(restoreAction: typeof restoreBackup): Restoring {
  const services = useServices();
  const pickFolder = usePickFolder();
  const find = useAction(findSeal);
  const recall = useAction(recallKey);
  const check = useAction(checkBackup);
  const restore = useAction(restoreAction);
  const forgetJournal = useForgetJournal();
  const work = useLongWork();
  const [phase, setPhase] = useState<Phase>({ name: "ready" });
  useEffect(() => () => void discardStagedBackup(services), [services]);

  async function open(folder: PickedFolder, key: BackupKey | null, onStep: OnStep): Promise<void> {
    const outcome = await check(folder, key, onStep);
    setPhase(outcome.ok ? { name: "checked", checked: outcome.value } : { name: "ready" });
  }

  async function choose(): Promise<void> {
    const folder = await pickFolder();
    if (!folder) return;
    await work.run(async (onStep) => {
      const seal = await find(folder);
      if (!seal.ok) return;
      if (seal.value) setPhase({ name: "sealed", folder, seal: seal.value });
      else await open(folder, null, onStep);
    });
  }

  async function unlock(passphrase: string, onWrong: () => void): Promise<void> {
    if (phase.name !== "sealed") return;
    await work.run(async (onStep) => {
      const key = await recall(passphrase, phase.seal, onStep);
      if (!key.ok) return;
      if (key.value) await open(phase.folder, key.value, onStep);
      else onWrong();
    });
  }

  function replace(checked: CheckedBackup): Promise<void> {
    return work.run(async (onStep) => {
      if (!(await restore(checked, onStep)).ok) return setPhase({ name: "ready" });
      forgetJournal();
      setPhase({ name: "done", contents: checked.contents });
    });
  }

  return { phase, work, choose, unlock, replace };
}
