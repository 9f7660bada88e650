import { type Day, DAYS_IN_WEEK } from "./days";
import { itemState } from "./itemState";
import {
  countItems,
  doneLabels,
  type ListedItem,
  type Tracker,
  type TrackerItem,
  type TrackerKind,
} from "./trackers";
import { dotted, formatFullDate, formatNumber, formatShortDate, formatWeekday } from "./wording";

/** "Tomorrow", "Tuesday", "Jan 20", and once it has passed, "Was for Jan 20". */
export function plannedLabel(day: Day, today: Day): string {
  if (day < today) return `Was for ${formatShortDate(day, today)}`;
  if (day === today) return "Today";
  if (day === today + 1) return "Tomorrow";
  return day < today + DAYS_IN_WEEK ? formatWeekday(day) : formatShortDate(day, today);
}

/** "Said on Dec 2" */
export function doneLabel(kind: TrackerKind, day: Day, today: Day): string {
  return `${doneLabels[kind]} on ${formatShortDate(day, today)}`;
}

export function letGoLabel(day: Day, today: Day): string {
  return `Let go on ${formatShortDate(day, today)}`;
}

/** "Said on Dec 2 · She laughed" or "Let go on Jan 2 · It stopped mattering". Empty while open. */
export function closingLine(kind: TrackerKind, item: ListedItem, today: Day): string {
  if (item.doneOn !== null) return dotted(doneLabel(kind, item.doneOn, today), item.outcome);
  return item.letGoOn === null ? "" : dotted(letGoLabel(item.letGoOn, today), item.letGoReason);
}

/** What stands beside "2/4". At rest, it does not suggest that more is to come. */
export function progressLabel({ kind, status, isAtRest }: Tracker): string {
  if (status === "complete") return "Complete";
  return isAtRest ? doneLabels[kind] : `${doneLabels[kind]} so far`;
}

/** The last line of a tracker's card. At rest, it never quotes an item. */
export function trackerFootnote(tracker: Tracker): string {
  const { status, lastDoneOn, letGo, nextItem, isAtRest } = tracker;
  if (countItems(tracker) === 0) return "Nothing in it yet";
  if (nextItem && !isAtRest) return `Next: ${nextItem.text}`;
  if (letGo > 0) return `${formatNumber(letGo)} let go`;
  if (status !== "complete" || lastDoneOn === null) return "";
  return `Completed on ${formatFullDate(lastDoneOn)}`;
}

export function firstLine(text: string): string {
  return text.split("\n", 1)[0] ?? "";
}

export function itemTitle(kind: TrackerKind, item: TrackerItem): string {
  const open = kind === "words" ? "To say" : "To share";
  return { open, done: doneLabels[kind], letGo: "Let go" }[itemState(item)];
}
