import { setLock } from "@/actions/settings/setLock";
import { type DeviceState, readDeviceState } from "@/db/deviceState";
import { readSettings } from "@/db/settings";
import type { Settings } from "@/domain/settings";
import { onSystemScreen, setLocked } from "@/state/lock";
import { showToast } from "@/state/toast";
import { useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useSettings(): JournalQuery<Settings> {
  return useJournalQuery(["settings"], readSettings);
}

export function useDeviceState(): JournalQuery<DeviceState> {
  return useJournalQuery(["device-state"], readDeviceState);
}

export function useSetLock(): (isEnabled: boolean) => Promise<void> {
  const save = useAction(setLock);
  return async (isEnabled) => {
    // Whoever turns the lock on is already in, and need not be asked a second time.
    setLocked(false);
    const outcome = await onSystemScreen(() => save(isEnabled));
    if (outcome.ok && isEnabled) showToast("App lock is on, and notifications now name nobody.");
  };
}
