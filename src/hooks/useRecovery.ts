import { useCallback, useRef, useState } from "react";
import type { restoreBackup } from "@/actions/backup/restoreBackup";
import { restoreAfterDamage } from "@/actions/recovery/restoreAfterDamage";
import { startNewJournal } from "@/actions/recovery/startNewJournal";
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
  const isSetAside = useRef(false);

  async function tryAgain(): Promise<void> {
    hideToast();
    if (!(await reopen())) showToast("Your journal still cannot be read.");
  }

  async function openNewJournal(): Promise<void> {
    forgetJournal();
    if (await reopen()) showToast("The damaged files have been set aside. They are in Settings.");
  }

  async function startAnew(): Promise<void> {
    if (!(await lock.unlock()) || !(await device.confirm(START_ANEW))) return;
    if ((await startNew()).ok) await openNewJournal();
  }

  async function beginRestore(): Promise<void> {
    hideToast();
    if (await lock.unlock()) setIsRestoring(true);
  }

  const restore = useCallback<typeof restoreBackup>(async (services, checked, onStep) => {
    // The last chance to cancel comes before anything is moved.
    onStep?.({ name: "finishing" });
    // A second try must not set aside the empty journal that the first one left.
    if (!isSetAside.current) await startNewJournal(services);
    isSetAside.current = true;
    return restoreAfterDamage(services, checked);
  }, []);

  async function leaveRestore(): Promise<void> {
    if (isSetAside.current) await openNewJournal();
    else setIsRestoring(false);
  }

  return { lock, isRestoring, tryAgain, startAnew, beginRestore, restore, leaveRestore };
}
