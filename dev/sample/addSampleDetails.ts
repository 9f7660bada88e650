import { logContact } from "@/actions/contacts/logContact";
import { addPerson } from "@/actions/people/addPerson";
import { editPerson } from "@/actions/people/editPerson";
import { takeSpace } from "@/actions/people/takeSpace";
import { savePreferences } from "@/actions/settings/savePreferences";
import { findPerson } from "@/db/people";
import { dayOf } from "@/domain/days";
import { existing } from "@/domain/failures";
import type { Story } from "./story";

// Britain keeps these ranges for fiction, so none of them rings anyone.
const PHONE_NUMBERS = {
  Maya: "+44 7700 900461",
  Dad: "01632 960204",
  "Amara Okafor": "+44 7700 900127",
  "Jonas Berg": "+44 20 7946 0583",
};

const BEFORE_THE_SPACE = [
  { daysAgo: 118, kind: "visit", warmth: 3, note: "Coffee. Mostly about her." },
  { daysAgo: 96, kind: "call", warmth: 2, note: "" },
  { daysAgo: 75, kind: "message", warmth: 2, note: "Cancelled again, an hour before." },
  { daysAgo: 52, kind: "call", warmth: 1, note: "I felt small for two days afterwards." },
] as const;

/** A few phone numbers, and someone who is at a distance by choice. */
export async function addSampleDetails(story: Story): Promise<void> {
  await addPhoneNumbers(story);
  await addSomeoneAtADistance(story);
  await savePreferences(story.back(0), { birthdayNotices: false });
}

async function addPhoneNumbers({ back, personIds }: Story): Promise<void> {
  const services = back(0);
  for (const [name, phone] of Object.entries(PHONE_NUMBERS)) {
    const id = existing(personIds.get(name), "person");
    const person = existing(await services.db.read((tx) => findPerson(tx, id)), "person");
    await editPerson(services, id, { ...person, phone });
  }
}

async function addSomeoneAtADistance({ back }: Story): Promise<void> {
  const { id } = await addPerson(back(120), {
    name: "Carys Holt",
    type: "friend",
    stage: "steady",
    reminderDays: 30,
    birthday: "--06-21",
    notes: "Not for ever, perhaps. Just not now.",
  });
  for (const { daysAgo, ...contact } of BEFORE_THE_SPACE) {
    const then = back(daysAgo);
    await logContact(then, id, { ...contact, day: dayOf(then.clock.now()) });
  }
  await takeSpace(back(50), id);
}
