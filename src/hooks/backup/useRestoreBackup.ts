import { useEffect, useState } from "react";
import { type BackupKey, recallKey } from "@/actions/backup/backupKey";
import { checkBackup, type CheckedBackup, findSeal } from "@/actions/backup/checkBackup";
import { discardStagedBackup } from "@/actions/backup/discardStagedBackup";
import { restoreBackup } from "@/actions/backup/restoreBackup";
import type { BackupContents } from "@/domain/backup/contents";
import type { Seal } from "@/domain/backup/seal";
import type { OnStep } from "@/domain/backup/steps";
import type { PickedFolder } from "@/services/backupFolders";
import { useServices } from "@/state/ServicesProvider";
import { useForgetJournal } from "../useForgetJournal";
import { usePickFolder } from "../usePickFolder";
import { type LongWork, useLongWork } from "./useLongWork";
import type { TryPassphrase } from "./usePassphraseForm";

type Phase =
  | { name: "ready" }
  | { name: "sealed"; folder: PickedFolder; seal: Seal }
  | { name: "checked"; checked: CheckedBackup }
  | { name: "done"; contents: BackupContents };

export interface Restoring {
  phase: Phase;
  work: LongWork;
  /** Whether the work is the restore itself, and no longer a check. */
  isReplacing: boolean;
  choose: () => Promise<void>;
  unlock: TryPassphrase;
  replace: (checked: CheckedBackup) => void;
}

export function useRestoreBackup(restore = restoreBackup): Restoring {
  const services = useServices();
  const pickFolder = usePickFolder();
  const forgetJournal = useForgetJournal();
  const work = useLongWork();
  const [phase, setPhase] = useState<Phase>({ name: "ready" });
  useEffect(() => () => void discardStagedBackup(services), [services]);

  /** A check or a restore that fails leaves nothing staged. */
  function startOver(failure: unknown): never {
    setPhase({ name: "ready" });
    throw failure;
  }

  async function open(folder: PickedFolder, key: BackupKey | null, onStep: OnStep): Promise<void> {
    const checked = await checkBackup(services, folder, key, onStep).catch(startOver);
    setPhase({ name: "checked", checked });
  }

  async function choose(): Promise<void> {
    const folder = await pickFolder();
    if (!folder) return;
    work.start(async (onStep) => {
      const seal = await findSeal(services, folder).catch(startOver);
      if (seal) setPhase({ name: "sealed", folder, seal });
      else await open(folder, null, onStep);
    });
  }

  function unlock(passphrase: string, onWrong: () => void): void {
    if (phase.name !== "sealed") return;
    work.start(async (onStep) => {
      const key = await recallKey(services, passphrase, phase.seal, onStep);
      if (key) await open(phase.folder, key, onStep);
      else onWrong();
    });
  }

  function replace(checked: CheckedBackup): void {
    work.start(async (onStep) => {
      await restore(services, checked, onStep).catch(startOver);
      forgetJournal();
      setPhase({ name: "done", contents: checked.contents });
    });
  }

  const isReplacing = work.step !== null && phase.name === "checked";
  return { phase, work, isReplacing, choose, unlock, replace };
}
