import { dayOf, dayToText } from "../days";
import { instant } from "./fields";

type Unchecked = Record<string, unknown>;

function localDate(value: unknown): string | null {
  const { data } = instant.safeParse(value);
  return data ? dayToText(dayOf(data)) : null;
}

/** Version 1 has no days. Each record takes its own once, in the zone where it is restored. */
export function upgradeVersion1(json: Unchecked): Unchecked {
  function extended(name: string, added: (record: Unchecked) => Unchecked): unknown {
    const list = json[name];
    return Array.isArray(list)
      ? list.map((record: Unchecked | null) => record && { ...record, ...added(record) })
      : list;
  }

  return {
    ...json,
    contacts: extended("contacts", ({ at }) => ({ day: localDate(at) })),
    stageChanges: extended("stageChanges", ({ at }) => ({ day: localDate(at) })),
    trackerItems: extended("trackerItems", ({ doneAt }) => ({ doneOn: localDate(doneAt) })),
    reminders: extended("reminders", ({ countedFrom, intervalDays }) => ({
      countedFromDay: localDate(countedFrom),
      reminderDays: intervalDays,
    })),
    hiddenPatterns: [],
    archiveMoments: [],
  };
}
