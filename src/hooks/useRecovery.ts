import { useCallback, useRef, useState } from "react";
import type { restoreBackup } from "@/actions/backup/restoreBackup";
import { restoreAfterDamage } from "@/actions/recovery/restoreAfterDamage";
import { type NewJournal, startNewJournal } from "@/actions/recovery/startNewJournal";
import { checkOwner } from "@/actions/settings/requestEntry";
import type { Question } from "@/services/device";
import { useServices } from "@/state/ServicesProvider";
import { hideToast, showToast } from "@/state/toast";
import { useAction } from "./useAction";
import { useForgetJournal } from "./useForgetJournal";
import { type LockGate, useLockGate } from "./useLockGate";

const START_ANEW: Question = {
  title: "Start a new journal?",
  message:
    "It starts empty. The damaged files and their photos are set aside, and you can export or delete them in Settings.",
  confirmLabel: "Start a new journal",
};

interface Recovery {
  lock: LockGate;
  isRestoring: boolean;
  hasTriedInVain: boolean;
  tryAgain: () => Promise<void>;
  startAnew: () => Promise<void>;
  beginRestore: () => Promise<void>;
  restore: typeof restoreBackup;
  leaveRestore: () => Promise<void>;
}

/** The ways out of a damaged journal. Its lock's setting may be lost, so two of them ask first. */
export function useRecovery(reopen: () => Promise<boolean>): Recovery {
  const { device } = useServices();
  const startNew = useAction(startNewJournal);
  const forgetJournal = useForgetJournal();
  const [isRestoring, setIsRestoring] = useState(false);
  const lock = useLockGate(isRestoring, checkOwner);
  const [hasTriedInVain, setHasTriedInVain] = useState(false);
  const started = useRef<NewJournal>(null);

  async function tryAgain(): Promise<void> {
    setHasTriedInVain(false);
    setHasTriedInVain(!(await reopen()));
  }

  async function openNewJournal({ lockEnabled }: NewJournal): Promise<void> {
    forgetJournal();
    const aboutLock = lockEnabled ? " App lock is now on." : "";
    if (await reopen()) showToast(`The damaged files are in Settings.${aboutLock}`);
  }

  async function startAnew(): Promise<void> {
    if (!(await lock.unlock()) || !(await device.confirm(START_ANEW))) return;
    const outcome = await startNew();
    if (outcome.ok) await openNewJournal(outcome.value);
  }

  async function beginRestore(): Promise<void> {
    hideToast();
    if (await lock.unlock()) setIsRestoring(true);
  }

  const restore = useCallback<typeof restoreBackup>(async (services, checked, onStep) => {
    // The last chance to cancel comes before anything is moved.
    onStep?.({ name: "finishing" });
    // A second try must not set aside the empty journal that the first one left.
    started.current ??= await startNewJournal(services);
    return restoreAfterDamage(services, checked);
  }, []);

  async function leaveRestore(): Promise<void> {
    if (started.current) await openNewJournal(started.current);
    else setIsRestoring(false);
  }

  return {
    lock,
    isRestoring,
    hasTriedInVain,
    tryAgain,
    startAnew,
    beginRestore,
    restore,
    leaveRestore,
  };
}
