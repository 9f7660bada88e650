import { logContact } from "@/actions/contacts/logContact";
import { addPerson } from "@/actions/people/addPerson";
import { changeStage } from "@/actions/people/changeStage";
import { type Birthday, birthdayFromDay, isBirthday } from "@/domain/birthdays";
import { type Day, dayOf } from "@/domain/days";
import { FAMILY } from "./family";
import { FRIENDS } from "./friends";
import { GATHERINGS } from "./gatherings";
import type { SampleContact, SamplePerson } from "./people";
import type { Story } from "./story";

export async function addSamplePeople({ back, personIds }: Story): Promise<void> {
  const today = dayOf(back(0).clock.now());
  const log = (
    ids: string[],
    [daysAgo, kind, warmth, note = ""]: SampleContact,
  ): Promise<unknown> =>
    logContact(back(daysAgo), ids, { day: today - daysAgo, kind, warmth, note });

  for (const person of [...FRIENDS, ...FAMILY]) {
    const { name, type, reminderDays, phone = "", notes = "", move } = person;
    const oldestFirst = [...person.contacts].sort(([a], [b]) => b - a);
    const { id } = await addPerson(back(oldestFirst[0]?.[0] ?? 3), {
      name,
      type,
      reminderDays,
      phone,
      notes,
      birthday: birthdayOf(person, today),
      stage: "active",
    });
    personIds.set(name, id);

    for (const contact of oldestFirst) await log([id], contact);
    if (move) await changeStage(back(move.daysAgo), id, move.to);
  }

  for (const { names, contact } of GATHERINGS) {
    const ids = names.flatMap((name) => personIds.get(name) ?? []);
    await log(ids, contact);
  }
}

function birthdayOf({ birthday }: SamplePerson, today: Day): Birthday | null {
  if (!birthday) return null;
  const withoutYear = birthdayFromDay(today + birthday.inDays, false);
  const withYear = `${birthday.year}${withoutYear.slice(1)}`;
  return birthday.year && isBirthday(withYear) ? withYear : withoutYear;
}
