import { z } from "zod";
import { type Day, pastDaySchema } from "./days";
import { longText, optionalLine, requiredLine } from "./text";
import { dotted } from "./wording";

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
export const TRACKER_ITEMS_LIMIT = 1000;
export const ITEM_TEXT_LIMIT = 280;
export const ITEM_OUTCOME_LIMIT = 280;
export const PRIVATE_NOTE_LIMIT = 2000;
const STORED_NOTE_LIMIT = 100_000;
const DAYS_IN_CENTURY = 36_525;
const STARTED_AT_ITEMS = 3;

export interface TrackerDetails {
  title: string;
  kind: TrackerKind;
  personId: string | null;
}

/** A tracker is closed when every one of its items has been let go. */
export type TrackerStatus = "inProgress" | "complete" | "closed";

// This and `ListedItem` hold no `Date`. A row that is read again unchanged then stays the same
// object in the query cache, and is not drawn again.
export interface Tracker extends TrackerDetails {
  id: string;
  personName: string | null;
  isAtRest: boolean;
  isForNextTime: boolean;
  status: TrackerStatus;
  lastDoneOn: Day | null;
  done: number;
  /** The items that are open or done. */
  total: number;
  letGo: number;
  nextItem: Pick<TrackerItem, "id" | "text" | "plannedOn"> | null;
}

export interface TrackerCount {
  kind: TrackerKind;
  status: TrackerStatus;
  trackers: number;
  openItems: number;
}

export interface TrackerWithItems extends Tracker {
  items: ListedItem[];
}

export interface ItemDetails {
  text: string;
  /** The day that the user picked for it. */
  plannedOn: Day | null;
  doneOn: Day | null;
  /** A line about how it went. */
  outcome: string;
  letGoReason: string;
}

/** All that ticking, unticking and letting go change, and so all that their Undo puts back. */
export interface Standing {
  doneAt: Date | null;
  doneOn: Day | null;
  /** The contact in which it was ticked. */
  contactId: string | null;
  letGoOn: Day | null;
}

export const OPEN: Standing = { doneAt: null, doneOn: null, contactId: null, letGoOn: null };

export interface TrackerItem extends ItemDetails, Standing {
  id: string;
  trackerId: string;
  /** Counts from 0, with no gaps. */
  position: number;
  privateNote: string;
  createdAt: Date;
}

export interface ListedItem extends ItemDetails {
  id: string;
  letGoOn: Day | null;
  /** As much of the private note as a row has room for. */
  noteStart: string;
}

/** An open item, for a list outside its tracker. */
export interface WaitingItem extends Pick<TrackerItem, "id" | "text" | "plannedOn"> {
  trackerTitle: string;
  kind: TrackerKind;
  personId: string | null;
  personName: string | null;
}

export interface ComingItem extends WaitingItem {
  plannedOn: Day;
}

/** A tracker that has just become complete. */
export type Completion = Pick<Tracker, "title" | "kind" | "isAtRest" | "isForNextTime" | "letGo">;

export const trackerSchema = z.object({
  title: requiredLine(TRACKER_TITLE_LIMIT, "Enter a title."),
  kind: z.enum(TRACKER_KINDS),
  personId: z.string().nullable(),
});

export const itemFields = z.object({
  text: requiredLine(ITEM_TEXT_LIMIT, "Write something, or delete the item."),
  outcome: optionalLine(ITEM_OUTCOME_LIMIT),
});

export const letGoSchema = z.object({ letGoReason: optionalLine(ITEM_OUTCOME_LIMIT) });

export const privateNoteSchema = longText(PRIVATE_NOTE_LIMIT);

/** A note is saved as it is typed, also while it is over its limit. Backups take all of it. */
export const storedNoteSchema = longText(STORED_NOTE_LIMIT);

/** Today or later, or none. A saved day stays valid once it has passed. */
export function plannedDaySchema(
  today: Day,
  saved: Day | null = null,
): z.ZodType<Day | null, Day | null> {
  return z
    .int("Choose a date.")
    .refine((day) => day >= today || day === saved, "Choose today or a later day.")
    .refine((day) => day <= today + DAYS_IN_CENTURY || day === saved, "Choose a nearer day.")
    .nullable();
}

export function itemSchema(today: Day, saved: ItemDetails): z.ZodType<ItemDetails, ItemDetails> {
  return itemFields.extend({
    plannedOn: plannedDaySchema(today, saved.plannedOn),
    doneOn: pastDaySchema(today, saved.doneOn).nullable(),
    ...letGoSchema.shape,
  });
}

/** How many items it has, with those that were let go. */
export function countItems({ total, letGo }: Tracker): number {
  return total + letGo;
}

/** Starters help with the first few items. After that they only crowd the list. */
export function needsStarters(tracker: Tracker): boolean {
  return !tracker.isAtRest && countItems(tracker) < STARTED_AT_ITEMS;
}

export function completionMessage(tracker: Completion): string {
  return `“${tracker.title}” is complete. ${closingWords(tracker)}`;
}

function closingWords({ kind, isAtRest, isForNextTime, letGo }: Completion): string {
  if (isAtRest) return "It will be kept here.";
  if (isForNextTime || letGo > 0) return "Nothing in it is waiting now.";
  const praise = kind === "words" ? "You said everything you meant to." : "You shared every one.";
  return `${praise} Well done.`;
}

/** "Words to share · Maya" */
export function trackerContext({ kind, personName }: Tracker): string {
  return dotted(trackerKindLabels[kind], personName);
}
