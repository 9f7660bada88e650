import { z } from "zod";
import { type Day, pastDaySchema } from "./days";
import { longText } from "./text";
import { counted } from "./wording";

export const CONTACT_KINDS = ["call", "message", "visit", "letter", "other"] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

export const contactKindLabels: Record<ContactKind, string> = {
  call: "Call",
  message: "Message",
  visit: "Visit",
  letter: "Letter",
  other: "Other",
};

export interface KindCount {
  kind: ContactKind;
  count: number;
}

/** "3 visits" */
export function countedContacts({ kind, count }: KindCount): string {
  return counted(count, kind === "other" ? "other contact" : contactKindLabels[kind].toLowerCase());
}

export const WARMTHS = [1, 2, 3, 4, 5] as const;
export type Warmth = (typeof WARMTHS)[number];

export const warmthLabels: Record<Warmth, string> = {
  1: "Strained",
  2: "Cool",
  3: "Neutral",
  4: "Warm",
  5: "Close",
};

export const CONTACT_NOTE_LIMIT = 2000;

export interface ContactDetails {
  day: Day;
  kind: ContactKind;
  warmth: Warmth;
  note: string;
}

export interface Contact extends ContactDetails {
  id: string;
  personId: string;
  at: Date;
  /** Shared by the contacts that were logged together, one for each person. */
  gatheringId: string | null;
}

/** A contact with the names of whoever else was there. */
export interface TimelineContact extends Contact {
  companionNames: string[];
}

/** The top of a timeline, as a person's page shows it. */
export interface RecentContacts {
  /** The latest contact that counts. One that lies ahead of the clock does not. */
  lastTime: TimelineContact | undefined;
  others: TimelineContact[];
  total: number;
}

/** A contact as the rules see it. */
export interface DatedContact {
  /** The instant, in milliseconds. */
  time: number;
  day: Day;
  kind: ContactKind;
  warmth: Warmth;
}

/** The latest stretch of one person's contacts, reaching as far back as a rule needs. */
export interface ContactLog {
  /** The day of their first contact ever, which may lie before the stretch. */
  firstDay: Day | null;
  /** Newest first. */
  contacts: readonly DatedContact[];
}

export const contactFields = z.object({
  kind: z.enum(CONTACT_KINDS, "Choose a kind of contact."),
  warmth: z.literal(WARMTHS, "Choose a warmth from 1 to 5."),
  note: longText(CONTACT_NOTE_LIMIT),
});

type ContactSchema = z.ZodObject<typeof contactFields.shape & { day: z.ZodType<Day, Day> }>;

export function contactSchema(today: Day, savedDay: Day | null = null): ContactSchema {
  return contactFields.extend({ day: pastDaySchema(today, savedDay) });
}
