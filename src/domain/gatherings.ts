import { z } from "zod";
import {
  type Contact,
  type ContactDetails,
  contactFields,
  contactSchema,
  type Warmth,
} from "./contacts";
import type { Day } from "./days";
import { type NextTime, nextTimeSchema } from "./nextTime";
import type { FindablePerson } from "./search/names";
import { compareNames } from "./text";
import { counted, joinedWithAnd } from "./wording";

/** A contact with those that were logged together with it. Most have none. */
export interface Gathering {
  contact: Contact;
  others: Contact[];
}

export interface PersonAndCompany {
  person: FindablePerson;
  /** Everyone else: those most often logged with the person first, then those in touch most lately. */
  company: FindablePerson[];
}

export interface ContactToEdit extends Gathering, PersonAndCompany {
  /** How many items were ticked in this person's contact, and in all of them. */
  ticks: { own: number; all: number };
}

export interface ContactWithCompany extends ContactDetails {
  companionIds: string[];
}

export interface ContactEntry extends ContactWithCompany {
  nextTime: NextTime;
}

export interface ContactEdit extends ContactWithCompany {
  /** By person. Whoever is left out keeps theirs, or takes the contact's own if they are new. */
  companionWarmths: Record<string, Warmth>;
}

const companionIds = z.array(z.string());

export function contactEntrySchema(today: Day): z.ZodType<ContactEntry, ContactEntry> {
  return contactSchema(today).extend({ companionIds, nextTime: nextTimeSchema(today) });
}

export function contactEditSchema(today: Day, savedDay: Day): z.ZodType<ContactEdit, ContactEdit> {
  const companionWarmths = z.record(z.string(), contactFields.shape.warmth);
  return contactSchema(today, savedDay).extend({ companionIds, companionWarmths });
}

/** The edit that changes nothing. */
export function editOf({ contact: { day, kind, warmth, note }, others }: Gathering): ContactEdit {
  return {
    day,
    kind,
    warmth,
    note,
    companionIds: others.map(({ personId }) => personId),
    companionWarmths: Object.fromEntries(others.map((other) => [other.personId, other.warmth])),
  };
}

/** Those in front, the likeliest who are not at rest, then anyone else who has been chosen. */
export function offerCompany(
  company: FindablePerson[],
  likelyCount: number,
  { frontIds, chosenIds }: { frontIds: string[]; chosenIds: string[] },
): FindablePerson[] {
  const peopleWith = (ids: string[]): FindablePerson[] =>
    ids.flatMap((wanted) => company.find(({ id }) => id === wanted) ?? []);
  const likely = company.filter(({ rest }) => rest === null).slice(0, likelyCount);
  return [...new Set([...peopleWith(frontIds), ...likely, ...peopleWith(chosenIds)])];
}

/** Someone who was chosen can be deleted while the form waits beneath another screen. */
export function stillInJournal(chosenIds: string[], company: { id: string }[]): string[] {
  return chosenIds.filter((chosenId) => company.some(({ id }) => id === chosenId));
}

const MOST_NAMES_LISTED = 4;

/** "Ella", "Ella, Mum and Noor", "Ana, Bo, Cy and 4 others" */
export function listNames(names: readonly string[]): string {
  const parts = [...names].sort(compareNames);
  if (parts.length > MOST_NAMES_LISTED) {
    const unlisted = parts.splice(MOST_NAMES_LISTED - 1);
    parts.push(counted(unlisted.length, "other"));
  }
  return joinedWithAnd(parts);
}
