import { deleteContact } from "@/actions/contacts/deleteContact";
import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { commit } from "@/actions/commit";
import { addItems } from "@/actions/trackers/addItems";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { editItem } from "@/actions/trackers/editItem";
import { letItemGo } from "@/actions/trackers/letItemGo";
import { letOpenItemsGo, undoLettingGo } from "@/actions/trackers/letOpenItemsGo";
import { savePrivateNote } from "@/actions/trackers/privateNote";
import { restoreStanding } from "@/actions/trackers/restoreStanding";
import { tickItem } from "@/actions/trackers/tickItem";
import { undoDeleteItem } from "@/actions/trackers/undoDeleteItem";
import { givenArchive } from "../support/archives";
import { aContact, ago, givenPerson, TODAY } from "../support/builders";
import { backUp, restore } from "../support/journal";
import {
  countRows,
  countStatements,
  createTestServices,
  fillDisk,
  select,
} from "../support/services";
import {
  givenItem,
  givenLetGoTracker,
  givenQuestion,
  givenTracker,
  itemOf,
  trackerOf,
} from "../support/trackers";

let services, maya, tracker, thanks, sorry;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services);
  const given = await givenTracker(services, { personId: maya, items: ["Thanks", "Sorry"] });
  tracker = given.id;
  [thanks, sorry] = given.itemIds;
});

describe("ticking", () => {
  test("off and on again keeps the line about how it went", async () => {
    await editItem(services, thanks, { doneOn: TODAY, outcome: "She smiled" });

    await tickItem(services, thanks, false);
    await tickItem(services, thanks, true);

    expect((await itemOf(services, thanks)).outcome).toBe("She smiled");
  });

  test("a done item again leaves its day", async () => {
    await editItem(services, thanks, { doneOn: TODAY - 8 });

    await tickItem(services, thanks, true);

    expect((await itemOf(services, thanks)).doneOn).toBe(TODAY - 8);
  });

  test("reports only the change to complete", async () => {
    const completions = [];
    for (const id of [thanks, sorry, sorry]) {
      completions.push((await tickItem(services, id, true)).completion);
    }

    expect(completions).toMatchObject([null, { title: "Before she moves" }, null]);
  });

  test("takes three statements more than an empty commit", async () => {
    const ofAnyCommit = await countStatements(services, () => commit(services, async () => {}));

    const statements = await countStatements(services, () => tickItem(services, thanks, true));

    expect(statements - ofAnyCommit).toBe(3);
  });
});

describe("letting go", () => {
  test("of the last open item completes a tracker that has a done one", async () => {
    await tickItem(services, thanks, true);

    await letItemGo(services, sorry);

    expect(await trackerOf(services, tracker)).toMatchObject({ status: "complete", total: 1 });
  });

  test("of every item closes the tracker, and no other", async () => {
    const other = await givenTracker(services, { items: ["Dinner"] });

    await letOpenItemsGo(services, tracker);

    expect((await trackerOf(services, tracker)).status).toBe("closed");
    expect((await trackerOf(services, other.id)).status).toBe("inProgress");
  });

  test("of all at once keeps an item's own line on why", async () => {
    await editItem(services, thanks, { letGoReason: "She knows" });

    await letOpenItemsGo(services, tracker, "She has moved");

    expect((await trackerOf(services, tracker)).items).toMatchObject([
      { letGoReason: "She knows" },
      { letGoReason: "She has moved" },
    ]);
  });

  test("of all at once is undone without reopening one let go earlier", async () => {
    await letItemGo(services, thanks);
    const before = await trackerOf(services, tracker);

    await undoLettingGo(services, await letOpenItemsGo(services, tracker, "She has moved"));

    expect(await trackerOf(services, tracker)).toEqual(before);
  });
});

describe("an item ticked in a contact 8 days ago", () => {
  let contact;
  const moveContact = () => editContact(services, contact, aContact({ at: ago(67) }));
  beforeEach(async () => {
    ({ id: contact } = await logContact(services, maya, aContact({ at: ago(8) }), [thanks]));
  });

  test("moves with that contact, and one ticked in another stays", async () => {
    await logContact(services, maya, aContact({ at: ago(3) }), [sorry]);

    await moveContact();

    expect((await trackerOf(services, tracker)).items).toMatchObject([
      { doneOn: TODAY - 67 },
      { doneOn: TODAY - 3 },
    ]);
  });

  test("still moves with it after a line on how it went", async () => {
    await editItem(services, thanks, { doneOn: TODAY - 8, outcome: "She smiled" });

    await moveContact();

    expect((await itemOf(services, thanks)).doneOn).toBe(TODAY - 67);
  });

  test("stays once it has a day of its own", async () => {
    await editItem(services, thanks, { doneOn: TODAY - 2 });

    await moveContact();

    expect((await itemOf(services, thanks)).doneOn).toBe(TODAY - 2);
  });

  test("stays ticked when the contact is deleted", async () => {
    await deleteContact(services, contact);

    expect((await itemOf(services, thanks)).doneOn).toBe(TODAY - 8);
  });

  test("gets its tick back by Undo after the contact was deleted", async () => {
    const { before } = await tickItem(services, thanks, false);
    await deleteContact(services, contact);

    await restoreStanding(services, thanks, before);

    expect(await itemOf(services, thanks)).toMatchObject({ doneOn: TODAY - 8, contactId: null });
  });

  test("gets the contact's new day by Undo after the contact was moved", async () => {
    const { before } = await tickItem(services, thanks, false);
    await moveContact();

    await restoreStanding(services, thanks, before);

    expect(await itemOf(services, thanks)).toMatchObject({
      doneOn: TODAY - 67,
      contactId: contact,
    });
  });

  test("comes back by Undo after both it and the contact were deleted", async () => {
    const { item } = await deleteItem(services, thanks);
    await deleteContact(services, contact);

    await undoDeleteItem(services, item);

    expect(await itemOf(services, thanks)).toEqual({ ...item, contactId: null });
  });
});

test("a tracker completed by a backdated contact is dated by its latest item", async () => {
  await tickItem(services, thanks, true);

  await logContact(services, maya, aContact({ at: ago(30) }), [sorry]);

  expect(await select(services, "select completed_at from trackers")).toEqual([[ago(0).getTime()]]);
});

test("a contact is not saved if its items cannot be ticked", async () => {
  fillDisk(services, /update "tracker_items"/);

  await expect(logContact(services, maya, aContact(), [thanks])).rejects.toThrow();

  expect(await countRows(services, "interactions")).toBe(0);
});

test("deleting an item leaves the positions in another tracker alone", async () => {
  const bystander = await givenItem(services);

  await deleteItem(services, thanks);

  expect((await itemOf(services, bystander)).position).toBe(0);
});

describe("an item's day", () => {
  test("cannot be set in the past", async () => {
    await expect(editItem(services, thanks, { plannedOn: TODAY - 1 })).rejects.toThrow(
      "Choose today or a later day.",
    );
  });

  test("does not stop an edit once it has passed", async () => {
    await editItem(services, thanks, { plannedOn: TODAY });
    services.clock.advanceDays(3);

    await editItem(services, thanks, { text: "Thank you" });

    expect(await itemOf(services, thanks)).toMatchObject({ text: "Thank you", plannedOn: TODAY });
  });
});

describe("a tracker of 999 items", () => {
  beforeEach(() => addItems(services, tracker, "More\n".repeat(997)));

  test("refuses two more, and says how many fit", async () => {
    await expect(addItems(services, tracker, "One\nTwo")).rejects.toThrow(
      "A tracker holds 1,000 items. There is room for 1 more, and this list has 2.",
    );
  });

  test("takes one more", async () => {
    await addItems(services, tracker, "One");

    expect((await trackerOf(services, tracker)).total).toBe(1000);
  });
});

describe("a backup", () => {
  const storedRows = async () => [
    await select(services, "select * from trackers order by id"),
    await select(services, "select * from tracker_items order by id"),
  ];

  test("brings back days, notes, lettings go, questions and the contact of a tick", async () => {
    await givenLetGoTracker(services, "of the weather");
    await givenQuestion(services, maya, "How the scan went", TODAY + 1);
    await logContact(services, maya, aContact(), [thanks]);
    const before = await storedRows();
    await backUp(services);
    await select(services, "delete from trackers");

    await restore(services);

    expect(await storedRows()).toEqual(before);
  });

  test("restores a note that is over its limit, and that an archive has copied", async () => {
    await savePrivateNote(services, thanks, "x".repeat(5000));
    await givenArchive(services, { personId: maya });
    await backUp(services);
    await savePrivateNote(services, thanks, "");

    await restore(services);

    expect((await itemOf(services, thanks)).privateNote).toHaveLength(5000);
    expect((await itemOf(services, sorry)).privateNote).toBe("");
  });
});
