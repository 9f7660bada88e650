import { setLock } from "@/actions/settings/setLock";
import { type DeviceState, readDeviceState } from "@/db/deviceState";
import { readSettings } from "@/db/settings";
import type { Settings } from "@/domain/settings";
import { onSystemScreen, setLocked } from "@/state/lock";
import { type Outcome, useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useSettings(): JournalQuery<Settings> {
  return useJournalQuery(["settings"], readSettings);
}

export function useDeviceState(): JournalQuery<DeviceState> {
  return useJournalQuery(["device-state"], readDeviceState);
}

export function useSetLock(): (isEnabled: boolean) => Promise<Outcome<void>> {
  const save = useAction(setLock);
  return (isEnabled) => {
    // Whoever turns the lock on is already in, and need not be asked a second time.
    setLocked(false);
    return onSystemScreen(() => save(isEnabled));
  };
}
