import { logContact } from "@/actions/contacts/logContact";
import { changeStage } from "@/actions/people/changeStage";
import { takeSpace } from "@/actions/people/takeSpace";
import { editItem } from "@/actions/trackers/editItem";
import { tickItem } from "@/actions/trackers/tickItem";
import { findLatestNote, listMoments } from "@/db/moments";
import { givenArchive } from "../support/archives";
import { aContact, ago, givenPerson, TODAY } from "../support/builders";
import { createTestServices, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, maya, jon;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services);
  jon = await givenPerson(services, { name: "Jon" });
});

const log = (whom, days, warmth, note) =>
  logContact(services, whom, aContact({ at: ago(days), warmth, note }));
const moments = () => services.db.read((tx) => listMoments(tx, TODAY - 6, TODAY, 10));
const latestNote = () => services.db.read((tx) => findLatestNote(tx, maya, TODAY));

async function givenOutcome(personId, outcome) {
  const { itemIds } = await givenTracker(services, { personId, items: ["Thank you"] });
  await tickItem(services, itemIds[0], true);
  await editItem(services, itemIds[0], { outcome });
}

test("moments are the notes of close contacts in the period, the latest first", async () => {
  await log(maya, 6, 5, "Earlier");
  await log(jon, 1, 5, "Later");
  await log(maya, 7, 5, "Too early");
  await log(maya, 0, 4, "Her father is ill");
  await log(maya, 0, 5, "");

  expect(await moments()).toMatchObject([{ words: "Later" }, { words: "Earlier" }]);
});

test("a gathering is one moment, with everyone who was there", async () => {
  await log([maya, jon], 1, 5, "One table");

  expect(await moments()).toMatchObject([{ words: "One table", names: ["Jon", "Maya"] }]);
});

test("how a done item went is a moment, also in a tracker for nobody", async () => {
  await givenOutcome(null, "Twelve came");

  expect(await moments()).toMatchObject([{ source: "item", words: "Twelve came", names: [] }]);
});

test("nothing that included someone at rest is quoted", async () => {
  await log([maya, jon], 1, 5, "Together");
  await log(jon, 2, 5, "Alone");
  await givenOutcome(jon, "He laughed");

  await takeSpace(services, jon);

  expect(await moments()).toEqual([]);
});

test("someone with a covered archive is not quoted after leaving farewell", async () => {
  await log(jon, 2, 5, "Alone");
  await givenArchive(services, { personId: jon });
  await changeStage(services, jon, "distant");

  await select(services, "update archives set is_covered = 1");

  expect(await moments()).toEqual([]);
});

test("what was last talked about passes over a contact with no note", async () => {
  await log(maya, 40, 3, "The Lisbon offer");
  await log(maya, 50, 3, "Older");
  await log(maya, 35, 3, "");
  await log(jon, 1, 3, "Someone else");

  expect(await latestNote()).toBe("The Lisbon offer");
});

test("what was last talked about is never a gathering with someone at rest", async () => {
  await log([maya, jon], 40, 4, "Jon was unkind");

  await takeSpace(services, jon);

  expect(await latestNote()).toBeNull();
});
