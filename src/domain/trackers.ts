import { z } from "zod";
import { type Day, pastDaySchema } from "./days";
import { optionalLine, requiredLine } from "./text";
import { formatShortDate } from "./wording";

export const TRACKER_KINDS = ["words", "experiences"] as const;
export type TrackerKind = (typeof TRACKER_KINDS)[number];

export const trackerKindLabels: Record<TrackerKind, string> = {
  words: "Words to share",
  experiences: "Experiences",
};

export const trackerKindMeanings: Record<TrackerKind, string> = {
  words: "Thanks, apologies and questions that you still want to say",
  experiences: "Things that you still hope to do together",
};

export const doneLabels: Record<TrackerKind, string> = { words: "Said", experiences: "Shared" };

export const itemStarters: Record<TrackerKind, string[]> = {
  words: ["Thank you for", "I’m sorry that", "You taught me", "I’ve always wondered"],
  experiences: ["Go back to", "Cook", "Learn how to", "Spend a day at"],
};

export const TRACKER_TITLE_LIMIT = 80;
export const ITEM_TEXT_LIMIT = 280;
export const ITEM_OUTCOME_LIMIT = 280;
export const PRIVATE_NOTE_LIMIT = 2000;

export interface TrackerDetails {
  title: string;
  kind: TrackerKind;
  personId: string | null;
}

export interface Tracker extends TrackerDetails {
  id: string;
  personName: string | null;
  completedAt: Date | null;
  lastDoneAt: Date | null;
  lastDoneOn: Day | null;
  done: number;
  total: number;
  nextItem: Pick<TrackerItem, "id" | "text"> | null;
}

export interface TrackerCount {
  kind: TrackerKind;
  inProgress: number;
  complete: number;
}

export interface TrackerWithItems extends Tracker {
  items: TrackerItem[];
}

export interface ItemDetails {
  text: string;
  doneOn: Day | null;
  /** A line about how it went. */
  outcome: string;
}

export interface TrackerItem extends ItemDetails {
  id: string;
  trackerId: string;
  /** Counts from 0, with no gaps. */
  position: number;
  doneAt: Date | null;
  /** The contact in which it was ticked. */
  contactId: string | null;
  createdAt: Date;
}

/** A tracker that has just become complete. */
export interface Completion {
  title: string;
  kind: TrackerKind;
  inFarewell: boolean;
}

export const trackerSchema = z.object({
  title: requiredLine(TRACKER_TITLE_LIMIT, "Enter a title."),
  kind: z.enum(TRACKER_KINDS),
  personId: z.string().nullable(),
});

export const itemFields = z.object({
  text: requiredLine(ITEM_TEXT_LIMIT, "Write something, or delete the item."),
  outcome: optionalLine(ITEM_OUTCOME_LIMIT),
});

export function itemSchema(
  today: Day,
  savedDoneOn: Day | null,
): z.ZodType<ItemDetails, ItemDetails> {
  return itemFields.extend({ doneOn: pastDaySchema(today, savedDoneOn).nullable() });
}

export function isComplete({ done, total }: Pick<Tracker, "done" | "total">): boolean {
  return total > 0 && done === total;
}

export function completionMessage({ title, kind, inFarewell }: Completion): string {
  if (inFarewell) return `“${title}” is complete. It will be kept here.`;
  const praise = kind === "words" ? "You said everything you meant to." : "You shared every one.";
  return `“${title}” is complete. ${praise} Well done.`;
}

/** "Words to share · Maya" */
export function trackerContext({ kind, personName }: Tracker): string {
  return [trackerKindLabels[kind], personName].filter(Boolean).join(" · ");
}

/** "Said on Dec 2 · She laughed", or null for an open item. */
export function doneLine(
  kind: TrackerKind,
  { doneOn, outcome }: ItemDetails,
  today: Day,
): string | null {
  if (doneOn === null) return null;
  return [`${doneLabels[kind]} on ${formatShortDate(doneOn, today)}`, outcome]
    .filter(Boolean)
    .join(" · ");
}
