import { logContact } from "@/actions/contacts/logContact";
import { listContactPage, readRecentContacts } from "@/db/contacts";
import { dayFromText } from "@/domain/days";
import { aContact, ago, givenPerson } from "../support/builders";
import { createTestServices } from "../support/services";

let services, maya;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  maya = await givenPerson(services);
  await givenPerson(services, { name: "Ravi", contactsAgo: [0, 45] });
});

const logOn = (time, details = {}) =>
  logContact(services, maya, aContact({ at: new Date(time), ...details }));
const recentOn = (date) =>
  services.db.read((tx) => readRecentContacts(tx, maya, dayFromText(date)));

test("a person's page has the last time, the three before it and the total", async () => {
  for (const days of [3, 1, 5, 2, 4]) await logOn(ago(days), { note: `${days} ago` });

  expect(await recentOn("2027-03-10")).toMatchObject({
    lastTime: { note: "1 ago" },
    others: [{ note: "2 ago" }, { note: "3 ago" }, { note: "4 ago" }],
    total: 5,
  });
});

describe("a contact that lies ahead of the clock", () => {
  test("shows under its own date, but is not the last time", async () => {
    await logOn("2027-01-20T12:00", { note: "Behind" });
    await logOn("2027-03-10T12:00", { note: "Ahead" });

    expect(await recentOn("2027-02-01")).toMatchObject({
      lastTime: { note: "Behind" },
      others: [{ note: "Ahead", day: dayFromText("2027-03-10") }],
    });
  });

  test("hides no last time, however many there are", async () => {
    await logOn("2027-01-20T12:00", { note: "Behind" });
    for (const date of [1, 2, 3, 4]) await logOn(`2027-03-0${date}T12:00`);

    expect(await recentOn("2027-02-01")).toMatchObject({
      lastTime: { note: "Behind" },
      others: { length: 3 },
    });
  });
});

test("paging reaches each contact once, also where a page ends within one instant", async () => {
  const notes = Array.from({ length: 20 }, (_, index) => `No. ${index}`);
  for (let index = 19; index >= 0; index -= 1) {
    await logOn(ago(Math.floor(index / 4)), { note: notes[index] });
  }

  const pages = await Promise.all(
    [0, 7, 14].map((offset) =>
      services.db.read((tx) => listContactPage(tx, maya, { offset, limit: 7 })),
    ),
  );

  expect(pages.flat().map(({ note }) => note)).toEqual(notes);
});

test("someone whose only contact lies far ahead has no last time", async () => {
  await logOn("2027-03-10T09:00");

  expect(await recentOn("2027-03-01")).toMatchObject({ lastTime: undefined, others: [{}] });
});
