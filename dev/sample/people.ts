import type { ContactKind, Warmth } from "@/domain/contacts";
import type { Relationship, Stage } from "@/domain/people";

/** Everyone here is invented. Times are in days before today. */
export interface SamplePerson {
  name: string;
  type: Relationship;
  reminderDays: number;
  notes?: string;
  birthday?: { inDays: number; year?: number };
  move?: { to: Stage; daysAgo: number };
  /** Newest first, as are the three lists below. Kinds and warmths repeat to fit. */
  contactsAgo: number[];
  kinds: ContactKind[];
  warmths: Warmth[];
  remarks?: string[];
}

/** Contacts about `gap` days apart, from `latest` days ago back to about a year ago. */
function every(gap: number, latest: number): number[] {
  const count = Math.ceil((360 - latest) / gap);
  return Array.from({ length: count }, (_, index) => latest + index * gap + (index % 3));
}

export const SAMPLE_PEOPLE: SamplePerson[] = [
  {
    name: "Maya",
    type: "friend",
    reminderDays: 14,
    notes: "Met in the first week of university. Moving to Lisbon in the spring.",
    birthday: { inDays: 66, year: 1991 },
    contactsAgo: [24, 36, 43, ...every(15, 52)],
    kinds: ["message", "call", "visit"],
    warmths: [3, 3, 4, 5, 5, 5, 4, 5],
    remarks: [
      "Quick check-in between flights",
      "She got the Lisbon offer",
      "Dumplings, then the long way home",
    ],
  },
  {
    name: "Dad",
    type: "family",
    reminderDays: 14,
    notes: "Best reached on Sunday mornings.",
    birthday: { inDays: 9, year: 1957 },
    contactsAgo: every(11, 0),
    kinds: ["call", "call", "visit"],
    warmths: [5],
    remarks: ["He finally fixed the shed door", "Long talk about Grandma’s garden"],
  },
  {
    name: "Amara Okafor",
    type: "friend",
    reminderDays: 45,
    move: { to: "steady", daysAgo: 200 },
    contactsAgo: every(16, 32),
    kinds: ["call", "message", "visit"],
    warmths: [4, 5],
    remarks: ["The twins have started school"],
  },
  {
    name: "Jonas Berg",
    type: "friend",
    reminderDays: 30,
    birthday: { inDays: -20 },
    move: { to: "drifting", daysAgo: 16 },
    contactsAgo: [58, ...every(28, 120)],
    kinds: ["message", "visit"],
    warmths: [3, 4],
    remarks: ["Said we should find a date"],
  },
  {
    name: "Ravi Menon",
    type: "colleague",
    reminderDays: 60,
    move: { to: "steady", daysAgo: 250 },
    contactsAgo: [9, 162, 215, 270, 330],
    kinds: ["visit", "message"],
    warmths: [5, 4],
    remarks: ["Coffee, as if no time had passed"],
  },
  {
    name: "Ilse Krämer",
    type: "other",
    reminderDays: 30,
    notes: "New neighbor on the second floor.",
    contactsAgo: [],
    kinds: [],
    warmths: [],
  },
  {
    name: "Professor Adeyemi",
    type: "mentor",
    reminderDays: 60,
    move: { to: "steady", daysAgo: 300 },
    contactsAgo: every(58, 40),
    kinds: ["letter", "call"],
    warmths: [4],
    remarks: ["Sent her the first chapter"],
  },
  {
    name: "Sam",
    type: "partner",
    reminderDays: 7,
    birthday: { inDays: 140, year: 1989 },
    contactsAgo: [1, 6, 12, 17, 23, 30, 37, ...every(24, 44)],
    kinds: ["visit", "call"],
    warmths: [5, 5, 4],
    remarks: ["Cooked together, phones in the drawer"],
  },
  {
    name: "Lena Fischer",
    type: "friend",
    reminderDays: 21,
    contactsAgo: every(19, 5),
    kinds: [
      "message",
      "message",
      "message",
      "message",
      "message",
      "visit",
      "call",
      "visit",
      "call",
    ],
    warmths: [4],
    remarks: ["Photos from her new studio"],
  },
  {
    name: "Daniel",
    type: "family",
    reminderDays: 21,
    notes: "My brother. We are both bad at calling first.",
    contactsAgo: every(26, 56),
    kinds: ["call", "message"],
    warmths: [3, 4, 3],
    remarks: ["Short call about the house"],
  },
  {
    name: "Aunt Noor",
    type: "family",
    reminderDays: 7,
    contactsAgo: [3, ...every(29, 26)],
    kinds: ["call"],
    warmths: [5, 4],
    remarks: ["She dictated the lentil recipe again"],
  },
  {
    name: "Chen Wei",
    type: "friend",
    reminderDays: 30,
    move: { to: "distant", daysAgo: 120 },
    contactsAgo: [4, 22, 41, 210, 280, 345],
    kinds: ["visit", "call", "message"],
    warmths: [5, 5, 4, 2, 3, 3],
    remarks: ["Walked the whole canal"],
  },
  {
    name: "Marco Bellini",
    type: "colleague",
    reminderDays: 180,
    move: { to: "distant", daysAgo: 90 },
    contactsAgo: [150, 290, 340],
    kinds: ["message"],
    warmths: [3],
  },
  {
    name: "Grandma Rose",
    type: "family",
    reminderDays: 14,
    birthday: { inDays: 115, year: 1938 },
    contactsAgo: every(17, 64),
    kinds: ["visit", "call", "letter"],
    warmths: [5],
    remarks: ["She showed me how to save tomato seeds"],
  },
  {
    name: "Theo Lindqvist",
    type: "colleague",
    reminderDays: 30,
    contactsAgo: every(12, 315),
    kinds: ["visit", "message"],
    warmths: [4, 5],
    remarks: ["His last day at the studio"],
  },
];
