import { dayOf, dayToText } from "../days";
import { instant } from "./fields";
import type { ListName } from "./format";

type Unchecked = Record<string, unknown>;

export const LISTS_SINCE_VERSION_1 = { hiddenPatterns: [], archiveMoments: [] };

/** Version 1 has no days. Each record takes its own once, in the zone where it is restored. */
const addedFields: Partial<Record<ListName, (record: Unchecked) => Unchecked>> = {
  contacts: ({ at }) => ({ day: localDate(at) }),
  stageChanges: ({ at }) => ({ day: localDate(at) }),
  trackerItems: ({ doneAt }) => ({ doneOn: localDate(doneAt) }),
  reminders: ({ countedFrom, intervalDays }) => ({
    countedFromDay: localDate(countedFrom),
    reminderDays: intervalDays,
  }),
};

/** Adds what follows from a record of version 1. Its other new fields take their defaults. */
export function upgradeRecord(saved: unknown, list: ListName): Unchecked {
  const record = { ...(saved as Unchecked | null) };
  return { ...record, ...addedFields[list]?.(record) };
}

function localDate(value: unknown): string | null {
  const { data } = instant.safeParse(value);
  return data ? dayToText(dayOf(data)) : null;
}
