import type { Day } from "../days";
import type { ComingItem, TrackerKind } from "../trackers";
import { formatWeekdayDate } from "../wording";
import type { Bond } from "./bond";
import { isHidden } from "./hiding";
import { comingBirthday } from "./notes/birthdayNotes";

export interface ComingEvent {
  kind: "birthday" | TrackerKind;
  /** The person's for a birthday, and otherwise the item's. */
  id: string;
  day: Day;
  title: string;
  detail: string;
}

/** Birthdays and dated items, by date. */
export function comingUp(
  bonds: readonly Bond[],
  items: readonly ComingItem[],
  today: Day,
): ComingEvent[] {
  const when = (day: Day): string => ["Today", "Tomorrow"][day - today] ?? formatWeekdayDate(day);
  const birthdays = bonds.flatMap(({ id, name, birthday, hiddenNotes }): ComingEvent[] => {
    const coming = comingBirthday(birthday, today);
    if (!coming || isHidden("birthday-soon", hiddenNotes, today)) return [];
    const title = coming.age === null ? `${name}’s birthday` : `${name} turns ${coming.age}`;
    return [{ kind: "birthday", id, day: coming.day, title, detail: when(coming.day) }];
  });
  const plans = items.map(({ kind, id, plannedOn: day, text, personName }) => ({
    kind,
    id,
    day,
    title: text,
    detail: personName === null ? when(day) : `${when(day)} · ${personName}`,
  }));
  return [...birthdays, ...plans].sort((a, b) => a.day - b.day);
}
