import { deleteAllData } from "@/actions/settings/deleteAllData";
import { finishWelcome } from "@/actions/settings/finishWelcome";
import { savePreferences } from "@/actions/settings/savePreferences";
import { setCrashReports } from "@/actions/settings/setCrashReports";
import { setLock } from "@/actions/settings/setLock";
import { type DeviceState, readDeviceState } from "@/db/deviceState";
import { readSettings } from "@/db/settings";
import type { Settings } from "@/domain/settings";
import { onSystemScreen, setLocked } from "@/state/lock";
import { type Bound, useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useSettings(): JournalQuery<Settings> {
  return useJournalQuery(["settings"], readSettings);
}

export function useDeviceState(): JournalQuery<DeviceState> {
  return useJournalQuery(["device-state"], readDeviceState);
}

export const useFinishWelcome = (): Bound<typeof finishWelcome> => useAction(finishWelcome);
export const useSavePreferences = (): Bound<typeof savePreferences> => useAction(savePreferences);
export const useSetCrashReports = (): Bound<typeof setCrashReports> => useAction(setCrashReports);
export const useDeleteAllData = (): Bound<typeof deleteAllData> => useAction(deleteAllData);

export function useSetLock(): Bound<typeof setLock> {
  const save = useAction(setLock);
  return (isEnabled) => {
    // Whoever turns the lock on is already in, and need not be asked a second time.
    setLocked(false);
    return onSystemScreen(() => save(isEnabled));
  };
}
