import { deletePerson } from "@/actions/people/deletePerson";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { givenPerson } from "../support/builders";
import { dumpJournal, givenFullJournal } from "../support/journal";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
  await givenFullJournal(services, { text: "Zebulon" });
});

const databaseHolds = (text) => Buffer.from(services.driver.exportBytes()).includes(text);

test("it leaves the journal as it is on a new phone", async () => {
  await deleteAllData(services);

  expect(await dumpJournal(services)).toEqual(await dumpJournal(await createTestServices()));
});

test("it removes pending and delivered notifications", async () => {
  await givenPerson(services, { reminderDays: 7 });
  services.clock.advanceDays(8);

  await deleteAllData(services);

  expect([...services.reminders.pending(), ...services.reminders.fired()]).toEqual([]);
});

test("it empties the crash queue", async () => {
  services.crashQueue.enqueue({ type: "Error", frames: [] });

  await deleteAllData(services);

  expect(services.crashQueue.reports).toEqual([]);
});

test("it empties the caches and the write-ahead log", async () => {
  const spies = [jest.spyOn(services.photos, "clearCaches"), jest.spyOn(services.db, "purgeLog")];

  await deleteAllData(services);

  for (const spy of spies) expect(spy).toHaveBeenCalledTimes(1);
});

describe("the database's bytes", () => {
  test("hold a name that has not been deleted", () => {
    expect(databaseHolds("Zebulon")).toBe(true);
  });

  test("lose every name when all is deleted, also from pages that have split", async () => {
    for (let added = 0; added < 150; added += 1) await givenPerson(services, { name: "Zebulon" });

    await deleteAllData(services);

    expect(databaseHolds("Zebulon")).toBe(false);
  });

  test("lose the name of one deleted person", async () => {
    await deletePerson(
      services,
      await givenPerson(services, { name: "Quentin", contactsAgo: [1] }),
    );

    expect(databaseHolds("Quentin")).toBe(false);
  });
});
