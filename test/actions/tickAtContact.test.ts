import { deleteContact } from "@/actions/contacts/deleteContact";
import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { editItem } from "@/actions/trackers/editItem";
import { restoreStanding } from "@/actions/trackers/restoreStanding";
import { tickItem } from "@/actions/trackers/tickItem";
import { undoDeleteItem } from "@/actions/trackers/undoDeleteItem";
import { aContact, ago, givenPerson, TODAY } from "../support/builders";
import { countRows, createTestServices, fillDisk, select } from "../support/services";
import { givenThanksAndSorry, itemOf, trackerOf } from "../support/trackers";

let services, maya, tracker, thanks, sorry;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services);
  ({ tracker, thanks, sorry } = await givenThanksAndSorry(services, maya));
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

test("an item that is already done keeps its day when a later contact names it", async () => {
  await logContact(services, maya, aContact({ at: ago(8) }), [thanks]);

  await logContact(services, maya, aContact({ at: ago(3) }), [thanks]);

  expect((await itemOf(services, thanks)).doneOn).toBe(TODAY - 8);
});

test("a contact is not saved if its items cannot be ticked", async () => {
  fillDisk(services, /update "tracker_items"/);

  await expect(logContact(services, maya, aContact(), [thanks])).rejects.toThrow();

  expect(await countRows(services, "interactions")).toBe(0);
});
