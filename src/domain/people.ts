import { z } from "zod";
import { type Birthday, birthdayToDay, isBirthday } from "./birthdays";
import type { Day } from "./days";
import { phoneSchema } from "./phoneNumbers";
import { longText, readWholeNumber, requiredLine } from "./text";

export const RELATIONSHIPS = [
  "family",
  "friend",
  "partner",
  "mentor",
  "colleague",
  "other",
] as const;
export type Relationship = (typeof RELATIONSHIPS)[number];

export const relationshipLabels: Record<Relationship, string> = {
  family: "Family",
  friend: "Friend",
  partner: "Partner",
  mentor: "Mentor",
  colleague: "Colleague",
  other: "Other",
};

export const STAGES = ["active", "steady", "drifting", "distant", "farewell"] as const;
export type Stage = (typeof STAGES)[number];

export const stageLabels: Record<Stage, string> = {
  active: "Active",
  steady: "Steady",
  drifting: "Drifting",
  distant: "Distant",
  farewell: "Farewell",
};

export const stageMeanings: Record<Stage, string> = {
  active: "Close, and often in touch",
  steady: "Settled into a rhythm that works",
  drifting: "Less in touch than you would like",
  distant: "Out of touch for a long while",
  farewell: "The relationship has ended. Reminders stop.",
};

export const NAME_LIMIT = 60;
export const PERSON_NOTES_LIMIT = 2000;
export const REMINDER_DAYS = { min: 7, max: 365, default: 30 } as const;

/** What the user says about a person. */
export interface PersonDetails {
  name: string;
  type: Relationship;
  stage: Stage;
  reminderDays: number;
  birthday: Birthday | null;
  phone: string;
  notes: string;
}

/** The details before they are checked. A form holds the interval as typed. */
export interface PersonInput extends Omit<PersonDetails, "reminderDays" | "phone"> {
  reminderDays: number | string;
  phone?: string | undefined;
}

export interface Person extends PersonDetails {
  id: string;
  coverPhotoId: string | null;
  firstContactDay: Day | null;
  lastContactDay: Day | null;
  score: number;
  isTakingSpace: boolean;
  createdAt: Date;
}

export const reminderDaysSchema = z
  .union([z.number(), z.string()])
  .transform((typed) => readWholeNumber(String(typed)))
  .refine(
    (days) => days >= REMINDER_DAYS.min && days <= REMINDER_DAYS.max,
    `Enter a whole number of days from ${REMINDER_DAYS.min} to ${REMINDER_DAYS.max}.`,
  );

export const personFields = z.object({
  name: requiredLine(NAME_LIMIT, "Enter a name."),
  type: z.enum(RELATIONSHIPS),
  stage: z.enum(STAGES),
  reminderDays: reminderDaysSchema,
  birthday: z.string().refine(isBirthday, "Choose a real date for the birthday.").nullable(),
  phone: phoneSchema.default(""),
  notes: longText(PERSON_NOTES_LIMIT),
});

export function personSchema(today: Day): z.ZodType<PersonDetails, PersonInput> {
  return personFields.extend({
    birthday: personFields.shape.birthday.refine(
      (birthday) => birthday === null || birthdayToDay(birthday) <= today,
      "A birthday can’t be in the future.",
    ),
  });
}
