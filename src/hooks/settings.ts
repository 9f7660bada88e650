import { finishWelcome } from "@/actions/settings/finishWelcome";
import { type DeviceState, readDeviceState } from "@/db/deviceState";
import { readSettings } from "@/db/settings";
import type { Settings } from "@/domain/settings";
import { type Bound, useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useSettings(): JournalQuery<Settings> {
  return useJournalQuery(["settings"], readSettings);
}

export function useDeviceState(): JournalQuery<DeviceState> {
  return useJournalQuery(["device-state"], readDeviceState);
}

export const useFinishWelcome = (): Bound<typeof finishWelcome> => useAction(finishWelcome);
