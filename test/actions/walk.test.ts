import { addHours } from "date-fns/addHours";
import { array, assert, asyncProperty, constantFrom, nat, record } from "fast-check";
import { deleteContact } from "@/actions/contacts/deleteContact";
import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { changeInterval } from "@/actions/people/changeInterval";
import { changeStage } from "@/actions/people/changeStage";
import { deletePerson } from "@/actions/people/deletePerson";
import { endSpace } from "@/actions/people/endSpace";
import { takeSpace } from "@/actions/people/takeSpace";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { letItemGo } from "@/actions/trackers/letItemGo";
import { tickItem } from "@/actions/trackers/tickItem";
import { readRecords } from "@/db/records";
import { dayOf, dayToText } from "@/domain/days";
import { Refusal } from "@/domain/failures";
import { finishedWeekScores } from "@/domain/history";
import { STAGES } from "@/domain/people";
import { scoreOn } from "@/domain/score";
import { givenArchive } from "../support/archives";
import { givenPerson, launch, profileOf } from "../support/builders";
import { backUp, restore } from "../support/journal";
import { createTestServices, select } from "../support/services";
import { givenTracker } from "../support/trackers";

const ZONES = ["Europe/Berlin", "Pacific/Auckland", "America/Los_Angeles", "Asia/Kathmandu"];

const oneOf = (values, dice) => values[dice % values.length];
const idOf = (records, dice) => oneOf(records, dice)?.id ?? "gone";
const someContact = (on, dice) => ({
  day: dayOf(on.clock.now()) - (dice % 120),
  kind: "call",
  warmth: 1 + (dice % 5),
  note: "Tea",
});

const STEPS = {
  add: (on, { dice }) => givenPerson(on, { reminderDays: 7 + (dice % 60) }),
  log: (on, { person, dice }) => logContact(on, person, someContact(on, dice)),
  gather: (on, { people, dice }) =>
    logContact(
      on,
      people.map(({ id }) => id),
      someContact(on, dice),
    ),
  edit: (on, { contacts, dice }) => editContact(on, idOf(contacts, dice), someContact(on, dice)),
  unlog: (on, { contacts, dice }) => deleteContact(on, idOf(contacts, dice)),
  interval: (on, { person, dice }) => changeInterval(on, person, 7 + (dice % 90)),
  stage: (on, { person, dice }) => changeStage(on, person, oneOf(STAGES, dice)),
  snooze: (on, { person }) => snoozeReminder(on, person),
  takeSpace: (on, { person }) => takeSpace(on, person),
  endSpace: (on, { person }) => endSpace(on, person),
  farewell: (on, { person }) => givenArchive(on, { personId: person }),
  replace: (on, { person }) => deletePerson(on, person).then(() => givenPerson(on)),
  track: (on, { person }) => givenTracker(on, { personId: person, items: ["One", "Two"] }),
  tick: (on, { trackerItems, dice }) => tickItem(on, idOf(trackerItems, dice), true),
  letGo: (on, { trackerItems, dice }) => letItemGo(on, idOf(trackerItems, dice)),
  wait: (on, { dice }) => relaunchAfter(on, dice % 900),
  setClockBack: (on, { dice }) => relaunchAfter(on, -(dice % 2000)),
  fly(on, { dice }) {
    setTimeZone(oneOf(ZONES, dice));
    return launch(on);
  },
};

function relaunchAfter(services, hours) {
  services.clock.set(addHours(services.clock.now(), hours));
  return launch(services);
}

/** What should follow for a person, worked out from the whole of their timeline. */
function modelOf(person, allContacts, today) {
  const counted = allContacts
    .filter(({ personId, day }) => personId === person.id && day <= today + 1)
    .sort((a, b) => a.day - b.day || a.at - b.at)
    .reverse();
  const contacts = counted.map((contact) => ({ ...contact, day: Math.min(contact.day, today) }));
  const log = { firstDay: contacts.at(-1)?.day ?? null, contacts };
  return {
    lastContactDay: counted[0]?.day ?? null,
    score: scoreOn(today, log, person.reminderDays),
    weeks: finishedWeekScores(log, person.reminderDays, 0, today).map(({ monday, score }) => [
      dayToText(monday),
      score,
    ]),
    isPaused: person.stage === "farewell" || person.isTakingSpace,
  };
}

async function expectDerivedToFollow(services) {
  const now = services.clock.now();
  const { people, contacts } = await services.db.read(readRecords);
  for (const person of people) {
    const { lastContactDay, score, reminder } = await profileOf(services, person.id);
    const weeks = await select(
      services,
      "select week_start, score from score_history where person_id = ? order by 1",
      person.id,
    );
    const isPaused = reminder.state === "cancelled";
    expect({ lastContactDay, score, weeks, isPaused }).toEqual(
      modelOf(person, contacts, dayOf(now)),
    );

    // One that is overdue may or may not have had its one late notification.
    if (!isPaused && reminder.dueAt <= now) continue;
    const pending = services.reminders.pending().filter(({ personId }) => personId === person.id);
    expect(pending.map(({ dueAt }) => dueAt)).toEqual(isPaused ? [] : [reminder.dueAt]);
  }
}

test("after any actions, clock jumps and flights, all that is derived follows and a backup restores", async () => {
  const walks = array(record({ step: constantFrom(...Object.keys(STEPS)), dice: nat() }), {
    minLength: 20,
    maxLength: 40,
  });

  await assert(
    asyncProperty(walks, async (walk) => {
      setTimeZone(ZONES[0]);
      const services = await createTestServices();
      await givenPerson(services);

      for (const { step, dice } of walk) {
        const records = await services.db.read(readRecords);
        await STEPS[step](services, { ...records, person: idOf(records.people, dice), dice }).catch(
          (error) => {
            if (!(error instanceof Refusal)) throw error;
          },
        );
        await expectDerivedToFollow(services);

        await backUp(services);
        const newPhone = await createTestServices({ now: services.clock.now() });
        for (const [path, file] of services.backupFolders.files)
          newPhone.backupFolders.files.set(path, file);
        await restore(newPhone);
        expect(await newPhone.db.read(readOwnRecords)).toEqual(
          await services.db.read(readOwnRecords),
        );
      }
    }),
    { numRuns: 4, endOnFailure: true },
  );
});

// Reminders are rewritten in no particular order.
async function readOwnRecords(tx) {
  const records = await readRecords(tx);
  return { ...records, reminders: new Set(records.reminders) };
}
