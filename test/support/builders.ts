import { subDays } from "date-fns/subDays";
import { logContact } from "@/actions/contacts/logContact";
import { addPerson } from "@/actions/people/addPerson";
import { refreshScores } from "@/actions/scores/refreshScores";
import { tidyUp } from "@/actions/tidyUp";
import { findProfile } from "@/db/people";
import { dayFromText, dayOf } from "@/domain/days";
import { NOW } from "./services";

export const TODAY = dayFromText("2027-03-10");

export const ago = (days) => subDays(new Date(NOW), days);

export const aPerson = (details = {}) => ({
  name: "Maya",
  type: "friend",
  stage: "active",
  reminderDays: 30,
  birthday: null,
  notes: "",
  ...details,
});

export const aContact = ({ at = new Date(NOW), ...details } = {}) => ({
  at,
  day: dayOf(at),
  kind: "call",
  warmth: 4,
  note: "",
  ...details,
});

/** A log for the rules, newest first. Each entry is days ago, or `{ ago, warmth, kind }`. */
export function aLog(entries) {
  const contacts = entries
    .map((entry) => (typeof entry === "number" ? { ago: entry } : entry))
    .map(({ ago: days, kind = "call", warmth = 4 }) => ({
      time: ago(days).getTime(),
      day: TODAY - days,
      kind,
      warmth,
    }));
  return { firstDay: contacts.at(-1)?.day ?? null, contacts };
}

/** Adds a person and logs a call on each of the days ago. Returns their id. */
export async function givenPerson(services, { contactsAgo = [], ...details } = {}) {
  const { id } = await addPerson(services, aPerson(details));
  for (const days of contactsAgo) {
    await logContact(services, id, aContact({ at: subDays(services.clock.now(), days) }));
  }
  return id;
}

export const profileOf = (services, id) => services.db.read((tx) => findProfile(tx, id));

/** What the app does when it starts, without its screens. */
export async function launch(services) {
  await refreshScores(services);
  await tidyUp(services, "launch");
}
