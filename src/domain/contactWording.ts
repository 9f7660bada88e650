import {
  type ContactDetails,
  type ContactKind,
  contactKindLabels,
  type TimelineContact,
} from "./contacts";
import type { Day } from "./days";
import { listNames } from "./gatherings";
import { formatNumber, formatShortDate } from "./wording";

/** "Today", "Yesterday", "Dec 3" */
export function nameContactDay(day: Day, today: Day): string {
  if (day === today) return "Today";
  return day === today - 1 ? "Yesterday" : formatShortDate(day, today);
}

/** "Call · Yesterday" */
export function contactTitle({ kind, day }: ContactDetails, today: Day): string {
  return `${contactKindLabels[kind]} · ${nameContactDay(day, today)}`;
}

/** "With Ella and Mum". Null if nobody else was there. */
export function companyLine({ companionNames }: TimelineContact): string | null {
  return companionNames.length > 0 ? `With ${listNames(companionNames)}` : null;
}

/** "Call logged", "Visit logged for 5 people" */
export function loggedMessage(kind: ContactKind, people: number): string {
  const logged = `${kind === "other" ? "Contact" : contactKindLabels[kind]} logged`;
  return people > 1 ? `${logged} for ${formatNumber(people)} people` : logged;
}

const CONSEQUENCES = {
  alone: "The score and the reminder will follow from the contacts that remain.",
  one: "It stays on the timeline of whoever else was there.",
  everyone: "Each person’s score and reminder will follow from the contacts that remain.",
};

/** What deleting a contact does, when this many items were ticked in it. */
export function deletionConsequence(scope: keyof typeof CONSEQUENCES, ticks: number): string {
  if (ticks === 0) return CONSEQUENCES[scope];
  const staying =
    ticks === 1
      ? "The item that you ticked in it stays ticked."
      : `The ${formatNumber(ticks)} items that you ticked in it stay ticked.`;
  return `${CONSEQUENCES[scope]} ${staying}`;
}
