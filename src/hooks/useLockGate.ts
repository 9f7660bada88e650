import { useCallback, useEffect, useRef, useSyncExternalStore } from "react";
import { AppState, type AppStateStatus } from "react-native";
import { requestEntry } from "@/actions/settings/requestEntry";
import { onSystemScreen, setLocked, useLockState } from "@/state/lock";
import { useServices } from "@/state/ServicesProvider";
import { showToast } from "@/state/toast";
import { useAction } from "./useAction";

const SYSTEM_SCREEN_GRACE_MS = 3 * 60_000;

interface LockGate {
  isLocked: boolean;
  /** Also true while the app is in the switcher, or behind a prompt. */
  isCovered: boolean;
  unlock: () => Promise<void>;
}

export function useLockGate(isEnabled: boolean): LockGate {
  const { device } = useServices();
  const askForEntry = useAction(requestEntry);
  const isLocked = useLockState((state) => state.isLocked) && isEnabled;
  const isInFront = useLockOnLeaving();
  const hasPrompted = useRef(false);

  const unlock = useCallback(async () => {
    const outcome = await onSystemScreen(askForEntry);
    if (!outcome.ok || outcome.value === "refused") return;
    setLocked(false);
    if (outcome.value === "lock-removed")
      showToast("App lock is off, because this phone no longer has a passcode.");
  }, [askForEntry]);

  // Once for each lock: a prompt that is cancelled brings the app to the front again.
  useEffect(() => {
    if (!isLocked) hasPrompted.current = false;
    if (!isLocked || !isInFront || hasPrompted.current) return;
    hasPrompted.current = true;
    void unlock();
  }, [isLocked, isInFront, unlock]);

  useEffect(() => {
    device
      .hideInSwitcher(isEnabled)
      .catch(() => showToast("Stillnear could not change how it shows in the app switcher."));
  }, [device, isEnabled]);

  return { isLocked, isCovered: isLocked || (isEnabled && !isInFront), unlock };
}

/** Locks when the app goes to the background. Returns whether it is in front. */
function useLockOnLeaving(): boolean {
  const { clock } = useServices();

  useEffect(() => {
    let excusedAt: Date | null = null;

    function follow(state: AppStateStatus): void {
      if (state === "background") {
        if (useLockState.getState().systemScreens > 0) excusedAt ??= clock.now();
        else setLocked(true);
      } else if (state === "active" && excusedAt) {
        const awayMs = Math.abs(clock.now().getTime() - excusedAt.getTime());
        if (awayMs > SYSTEM_SCREEN_GRACE_MS) setLocked(true);
        excusedAt = null;
      }
    }

    const subscription = AppState.addEventListener("change", follow);
    return () => {
      subscription.remove();
      // Behind the error screen nothing watches for the background, so assume that it happened.
      setLocked(true);
    };
  }, [clock]);

  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === "active");
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}
