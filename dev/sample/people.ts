import type { ContactKind, Warmth } from "@/domain/contacts";
import type { Relationship, Stage } from "@/domain/people";

export type SampleContact = [daysAgo: number, kind: ContactKind, warmth: Warmth, note?: string];

/** Everyone in the sample is invented. Times are in days before today. */
export interface SamplePerson {
  name: string;
  type: Relationship;
  reminderDays: number;
  phone?: string;
  notes?: string;
  birthday?: { inDays: number; year?: number };
  move?: { to: Stage; daysAgo: number };
  contacts: SampleContact[];
}

/** Contacts with no note, about `gap` days apart. They take the given ways in turn. */
export function every(
  gap: number,
  [latest, earliest]: [number, number],
  ...ways: [ContactKind, Warmth][]
): SampleContact[] {
  return Array.from({ length: Math.ceil((earliest - latest) / gap) }, (_, index) => [
    latest + index * gap + (index % 3),
    ...(ways[index % ways.length] ?? ["call", 4]),
  ]);
}
