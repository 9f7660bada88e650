import { assert, asyncProperty, integer, record, subarray } from "fast-check";
import { deleteContact } from "@/actions/contacts/deleteContact";
import { deleteGathering } from "@/actions/contacts/deleteGathering";
import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { deletePerson } from "@/actions/people/deletePerson";
import { findCompany, findContactToEdit } from "@/db/gatherings";
import { aContact, ago, givenPerson, profileOf, TODAY } from "../support/builders";
import { givenPeople, timelineOf } from "../support/contacts";
import { countRows, countStatements, createTestServices, select } from "../support/services";
import { givenItem } from "../support/trackers";

let services, dad, mum, ella, noor, dinner;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  [dad, mum, ella, noor] = await givenPeople(services, ["Dad", "Mum", "Ella", "Noor"]);
  dinner = await logContact(services, [dad, mum, ella], aContact({ note: "Dinner", warmth: 5 }));
});

const timeline = (personId) => timelineOf(services, personId);
const scoresOf = (...ids) =>
  Promise.all(ids.map(async (id) => (await profileOf(services, id)).score));

describe("logging", () => {
  test("gives each person a contact that says who else was there", async () => {
    expect(await timeline(mum)).toMatchObject([
      { note: "Dinner", companionNames: ["Dad", "Ella"] },
    ]);
  });

  test("scores those who were there, and nobody else", async () => {
    expect(await scoresOf(dad, mum, ella, noor)).toEqual([100, 100, 100, 0]);
  });

  test("counts someone who is named twice once", async () => {
    await logContact(services, [noor, noor], aContact());

    expect(await timeline(noor)).toMatchObject([{ gatheringId: null }]);
  });

  test("is refused whole if someone has been deleted meanwhile", async () => {
    await deletePerson(services, ella);

    await expect(logContact(services, [noor, ella], aContact())).rejects.toThrow(
      "Someone in this contact is no longer in your journal.",
    );
    expect(await timeline(noor)).toEqual([]);
  });

  test("takes as many statements for ten people as for one", async () => {
    const ten = await givenPeople(services, [..."ABCDEFGHIJ"]);

    const forTen = await countStatements(services, () => logContact(services, ten, aContact()));

    expect(forTen).toBe(
      await countStatements(services, () => logContact(services, noor, aContact())),
    );
  });
});

describe("editing", () => {
  test("changes the day, kind and note for all, and no other gathering", async () => {
    await logContact(services, [dad, mum], aContact({ note: "Walk" }));

    await editContact(services, dinner.id, { day: TODAY - 1, kind: "visit", note: "Lunch" });

    expect(await timeline(mum)).toMatchObject([
      { day: TODAY, kind: "call", note: "Walk" },
      { day: TODAY - 1, kind: "visit", note: "Lunch" },
    ]);
  });

  test("moves the reminders of the others too", async () => {
    await editContact(services, dinner.id, { day: TODAY - 9 });

    expect((await profileOf(services, ella)).reminder.dueAt).toEqual(new Date("2027-03-31T12:00"));
  });

  test("changes the warmth for each", async () => {
    await editContact(services, dinner.id, { warmth: 1, companionWarmths: { [ella]: 4 } });

    expect(await scoresOf(dad, mum, ella)).toEqual([85, 100, 96]);
  });

  test("adds and removes people, and their scores follow", async () => {
    await editContact(services, dinner.id, { companionIds: [mum, noor] });

    expect(await scoresOf(dad, mum, ella, noor)).toEqual([100, 100, 0, 100]);
  });

  test("can make a gathering of a contact with one person", async () => {
    const call = await logContact(services, noor, aContact());

    await editContact(services, call.id, { companionIds: [dad] });

    expect(await timeline(noor)).toMatchObject([{ companionNames: ["Dad"] }]);
  });

  test("leaves everyone as if it had been logged that way", async () => {
    const version = record({ days: integer({ min: 0, max: 200 }), others: subarray([1, 2, 3]) });

    async function outcomeOf(logged, edited) {
      const ids = await givenPeople(services, [..."ABCD"]);
      const among = ({ others }) => others.map((index) => ids[index]);
      const details = aContact({ at: ago(logged.days) });
      const { id } = await logContact(services, [ids[0], ...among(logged)], details);
      if (edited) {
        await editContact(services, id, { day: TODAY - edited.days, companionIds: among(edited) });
      }
      return Promise.all(ids.map(standingOf));
    }

    async function standingOf(id) {
      const { score, lastContactAt, reminder } = await profileOf(services, id);
      const weeks = await select(
        services,
        "select score from score_history where person_id = ?",
        id,
      );
      const company = (await timeline(id)).map(({ companionNames }) => companionNames.sort());
      return { score, lastContactAt, dueAt: reminder.dueAt, weeks, company };
    }

    await assert(
      asyncProperty(version, version, async (first, second) => {
        expect(await outcomeOf(first, second)).toEqual(await outcomeOf(second));
      }),
      { numRuns: 15, seed: 1 },
    );
  });
});

describe("deleting", () => {
  test("for one person leaves it for the others", async () => {
    await deleteContact(services, dinner.id);

    expect(await timeline(mum)).toMatchObject([{ companionNames: ["Ella"] }]);
  });

  test("for everyone leaves their other contacts", async () => {
    await logContact(services, [mum, noor], aContact({ warmth: 1 }));

    await deleteGathering(services, dinner.id);

    expect(await scoresOf(dad, mum, ella, noor)).toEqual([0, 85, 0, 85]);
    expect(await countRows(services, "interactions")).toBe(2);
  });

  test("a person leaves it for the others", async () => {
    await deletePerson(services, dad);

    expect(await timeline(ella)).toMatchObject([{ note: "Dinner", companionNames: ["Mum"] }]);
  });
});

test("company is offered by times together, then by latest contact", async () => {
  await logContact(services, [dad, mum], aContact({ at: ago(40) }));
  await givenPerson(services, { name: "Zoë", contactsAgo: [0] });

  const { company } = await services.db.read((tx) => findCompany(tx, dad));

  expect(company.map(({ name }) => name)).toEqual(["Mum", "Ella", "Zoë", "Noor"]);
});

test("the editor counts a person's own ticks apart from the whole gathering's", async () => {
  const item = await givenItem(services, { personId: dad });
  await logContact(services, [dad, noor], aContact(), [item]);
  const [noors] = await timeline(noor);

  expect(await services.db.read((tx) => findContactToEdit(tx, noors.id))).toMatchObject({
    person: { name: "Noor" },
    ticks: { own: 0, all: 1 },
  });
});

test("the editor finds no contact once it is deleted", async () => {
  await deleteContact(services, dinner.id);

  expect(await services.db.read((tx) => findContactToEdit(tx, dinner.id))).toBeUndefined();
});
