import { array, assert, asyncProperty, constantFrom, nat, record } from "fast-check";
import { logContact } from "@/actions/contacts/logContact";
import { addItems } from "@/actions/trackers/addItems";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { editItem } from "@/actions/trackers/editItem";
import { moveItem } from "@/actions/trackers/moveItem";
import { tickItem } from "@/actions/trackers/tickItem";
import { undoDeleteItem } from "@/actions/trackers/undoDeleteItem";
import { aContact, ago, givenPerson } from "../support/builders";
import { countRows, createTestServices, fillDisk } from "../support/services";
import { givenTracker, trackerOf } from "../support/trackers";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test("a paste of more lines than one statement inserts is saved whole", async () => {
  await givenTracker(services, { items: Array(5001).fill("Thanks") });

  expect(await countRows(services, "tracker_items")).toBe(5001);
});

test("unticking and ticking again keeps the line about how it went", async () => {
  const {
    id,
    itemIds: [item],
  } = await givenTracker(services, { items: ["Thanks"] });
  await editItem(services, item, { text: "Thanks", doneAt: ago(1), outcome: "She smiled" });

  await tickItem(services, item, false);
  await tickItem(services, item, true);

  expect((await trackerOf(services, id)).items).toMatchObject([{ outcome: "She smiled" }]);
});

test("a tracker completed by a backdated contact is dated by its latest item", async () => {
  const personId = await givenPerson(services);
  const { id, itemIds } = await givenTracker(services, { personId, items: ["Thanks", "Sorry"] });
  await tickItem(services, itemIds[0], true);

  await logContact(services, personId, aContact({ at: ago(30) }), [itemIds[1]]);

  expect((await trackerOf(services, id)).completedAt).toEqual(ago(0));
});

test("only the change to complete is reported", async () => {
  const {
    itemIds: [item],
  } = await givenTracker(services, { items: ["Thanks"] });

  expect(await tickItem(services, item, true)).toMatchObject({ title: "Before she moves" });
  expect(await tickItem(services, item, true)).toBeNull();
});

test("a contact is not saved if its items cannot be ticked", async () => {
  const personId = await givenPerson(services);
  const { itemIds } = await givenTracker(services, { personId, items: ["Thanks"] });
  fillDisk(services, /update "tracker_items"/);

  await expect(logContact(services, personId, aContact(), itemIds)).rejects.toThrow();

  expect(await countRows(services, "interactions")).toBe(0);
});

test("after any adds, ticks, moves, deletes and undos, a tracker matches a plain list", async () => {
  const step = record({
    does: constantFrom("add", "tick", "tick", "move", "delete", "undo"),
    which: nat(),
    where: nat(),
  });
  await assert(
    asyncProperty(array(step, { maxLength: 40, size: "max" }), async (steps) => {
      const tracker = await givenTracker(services);
      const list = [];
      const deleted = [];

      for (const { does, which, where } of steps) {
        const index = which % list.length;
        const entry = list[index];
        if (does === "add") {
          const [id] = await addItems(services, tracker.id, `Item ${which}`);
          list.push({ id, isDone: false });
        } else if (does === "tick" && entry) {
          entry.isDone = !entry.isDone;
          await tickItem(services, entry.id, entry.isDone);
        } else if (does === "move" && entry) {
          const position = where % list.length;
          await moveItem(services, entry.id, position);
          list.splice(position, 0, ...list.splice(index, 1));
        } else if (does === "delete" && entry) {
          deleted.push({ ...(await deleteItem(services, entry.id)), entry, index });
          list.splice(index, 1);
        } else if (does === "undo" && deleted.length > 0) {
          const last = deleted.pop();
          await undoDeleteItem(services, last.item);
          list.splice(last.index, 0, last.entry);
        }

        const { items, completedAt } = await trackerOf(services, tracker.id);
        expect(items.map(({ id, doneAt }) => ({ id, isDone: doneAt !== null }))).toEqual(list);
        expect(completedAt !== null).toBe(list.length > 0 && list.every(({ isDone }) => isDone));
      }
    }),
    { numRuns: 30 },
  );
});
