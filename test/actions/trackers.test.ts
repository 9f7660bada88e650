import { commit } from "@/actions/commit";
import { logContact } from "@/actions/contacts/logContact";
import { deletePerson } from "@/actions/people/deletePerson";
import { takeSpace } from "@/actions/people/takeSpace";
import { addItems } from "@/actions/trackers/addItems";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { editItem } from "@/actions/trackers/editItem";
import { letItemGo } from "@/actions/trackers/letItemGo";
import { letOpenItemsGo, undoLettingGo } from "@/actions/trackers/letOpenItemsGo";
import { finishPrivateNote, savePrivateNote } from "@/actions/trackers/privateNote";
import { tickItem } from "@/actions/trackers/tickItem";
import { completionMessage } from "@/domain/trackers";
import { givenArchive } from "../support/archives";
import { aContact, givenPerson, TODAY } from "../support/builders";
import { backUp, restore } from "../support/journal";
import { countStatements, createTestServices, select } from "../support/services";
import {
  givenItem,
  givenLetGoTracker,
  givenQuestion,
  givenThanksAndSorry,
  givenTracker,
  itemOf,
  trackerOf,
} from "../support/trackers";

let services, maya, tracker, thanks, sorry;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services);
  ({ tracker, thanks, sorry } = await givenThanksAndSorry(services, maya));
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

  test("the last item of someone at rest is no celebration", async () => {
    await takeSpace(services, maya);
    await tickItem(services, thanks, true);

    const { completion } = await tickItem(services, sorry, true);

    expect(completionMessage(completion)).toBe(
      "“Before she moves” is complete. It will be kept here.",
    );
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

  test.each([
    ["She has moved", "She has moved"],
    ["", "She knows"],
  ])("of all at once with the line %p gives a reopened item %p", async (typed, shown) => {
    await editItem(services, thanks, { letGoReason: "She knows" });

    await letOpenItemsGo(services, tracker, typed);

    expect((await itemOf(services, thanks)).letGoReason).toBe(shown);
  });

  test("of all at once is undone with each item's earlier line on why", async () => {
    await editItem(services, thanks, { letGoReason: "She knows" });

    await undoLettingGo(services, await letOpenItemsGo(services, tracker, "She has moved"));

    expect((await trackerOf(services, tracker)).items).toMatchObject([
      { letGoOn: null, letGoReason: "She knows" },
      { letGoOn: null, letGoReason: "" },
    ]);
  });

  test("of all at once is undone without reopening one let go earlier", async () => {
    await letItemGo(services, thanks);
    const before = await trackerOf(services, tracker);

    await undoLettingGo(services, await letOpenItemsGo(services, tracker, "She has moved"));

    expect(await trackerOf(services, tracker)).toEqual(before);
  });
});

test("deleting a person takes their trackers, and no other", async () => {
  const other = await givenTracker(services);

  await deletePerson(services, maya);

  expect(await select(services, "select id from trackers")).toEqual([[other.id]]);
});

test("a note's earlier wordings leave the log once, when its editor closes", async () => {
  const purgeLog = jest.spyOn(services.db, "purgeLog");
  await savePrivateNote(services, thanks, "Start with the soup");
  await savePrivateNote(services, thanks, "Start with the snow");

  await finishPrivateNote(services);

  expect(purgeLog).toHaveBeenCalledTimes(1);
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
