import { useCallback, useEffect, useRef } from "react";
import type { Entry } from "@/actions/settings/requestEntry";
import type { Services } from "@/services/services";
import { onSystemScreen, setLocked, useLockState } from "@/state/lock";
import { useServices } from "@/state/ServicesProvider";
import { showToast } from "@/state/toast";
import { useIsInFront } from "@/ui/inFront";
import { useAction } from "./useAction";

export interface LockGate {
  isLocked: boolean;
  /** Also true while the app is in the switcher, or behind a prompt. */
  isCovered: boolean;
  /** Says whether the user was let in. Like the prompt, it may never answer. */
  unlock: () => Promise<boolean>;
}

export function useLockGate(
  isEnabled: boolean,
  ask: (services: Services) => Promise<Entry>,
): LockGate {
  const { device, errors } = useServices();
  const askForEntry = useAction(ask);
  const isLocked = useLockState((state) => state.isLocked) && isEnabled;
  const isInFront = useIsInFront();
  const hasPrompted = useRef(false);

  const unlock = useCallback(async () => {
    const outcome = await onSystemScreen(askForEntry);
    if (!outcome.ok || outcome.value === "refused") return false;
    setLocked(false);
    if (outcome.value === "lock-removed")
      showToast("App lock is off, because this phone no longer has a passcode.");
    return true;
  }, [askForEntry]);

  // Once for each lock: a prompt that is cancelled brings the app to the front again.
  useEffect(() => {
    if (!isLocked) hasPrompted.current = false;
    if (!isLocked || !isInFront || hasPrompted.current) return;
    hasPrompted.current = true;
    void unlock();
  }, [isLocked, isInFront, unlock]);

  useEffect(() => {
    if (isLocked) device.withdrawQuestions();
  }, [device, isLocked]);

  useEffect(() => {
    device.hideInSwitcher(isEnabled).catch((error: unknown) => {
      errors.report(error);
      showToast("Stillnear could not change how it shows in the app switcher.");
    });
  }, [device, errors, isEnabled]);

  return { isLocked, isCovered: isLocked || (isEnabled && !isInFront), unlock };
}
