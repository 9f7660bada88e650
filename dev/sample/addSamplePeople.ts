import { logContact } from "@/actions/contacts/logContact";
import { addPerson } from "@/actions/people/addPerson";
import { changeStage } from "@/actions/people/changeStage";
import { type Birthday, birthdayFromDay, isBirthday } from "@/domain/birthdays";
import { type Day, dayOf } from "@/domain/days";
import { SAMPLE_PEOPLE, type SamplePerson } from "./people";
import type { Story } from "./story";

export async function addSamplePeople({ back, personIds }: Story): Promise<void> {
  const today = dayOf(back(0).clock.now());
  for (const person of SAMPLE_PEOPLE) {
    const { name, type, reminderDays, notes = "", contactsAgo, kinds, warmths, move } = person;
    const birthday = birthdayOf(person, today);
    const added = back(contactsAgo.at(-1) ?? 3);
    const { id } = await addPerson(added, {
      name,
      type,
      reminderDays,
      notes,
      birthday,
      stage: "active",
    });
    personIds.set(name, id);

    for (const [index, daysAgo] of [...contactsAgo.entries()].reverse()) {
      const then = back(daysAgo);
      await logContact(then, id, {
        day: today - daysAgo,
        kind: kinds[index % kinds.length] ?? "call",
        warmth: warmths[index % warmths.length] ?? 4,
        note: person.remarks?.[index] ?? "",
      });
    }
    if (move) await changeStage(back(move.daysAgo), id, move.to);
  }
}

function birthdayOf({ birthday }: SamplePerson, today: Day): Birthday | null {
  if (!birthday) return null;
  const withoutYear = birthdayFromDay(today + birthday.inDays, false);
  const withYear = `${birthday.year}${withoutYear.slice(1)}`;
  return birthday.year && isBirthday(withYear) ? withYear : withoutYear;
}
