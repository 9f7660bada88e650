import { commit } from "@/actions/commit";
import { askNextTime } from "@/actions/steps/askNextTime";
import { addItems } from "@/actions/trackers/addItems";
import { createTracker } from "@/actions/trackers/createTracker";
import { editItem } from "@/actions/trackers/editItem";
import { letOpenItemsGo } from "@/actions/trackers/letOpenItemsGo";
import { savePrivateNote } from "@/actions/trackers/privateNote";
import { findItem } from "@/db/trackerItems";
import { findTrackerWithItems } from "@/db/trackers";
import { dayOf } from "@/domain/days";

export async function givenTracker(services, { items = [], ...details } = {}) {
  const { id } = await createTracker(services, {
    title: "Before she moves",
    kind: "words",
    personId: null,
    ...details,
  });
  const itemIds = items.length > 0 ? await addItems(services, id, items.join("\n")) : [];
  return { id, itemIds };
}

export async function givenThanksAndSorry(services, personId) {
  const { id, itemIds } = await givenTracker(services, { personId, items: ["Thanks", "Sorry"] });
  return { tracker: id, thanks: itemIds[0], sorry: itemIds[1] };
}

export const numberedItems = (length) => Array.from({ length }, (_, index) => `Item ${index}`);

export const trackerOf = (services, id) => services.db.read((tx) => findTrackerWithItems(tx, id));

export const itemOf = (services, id) => services.db.read((tx) => findItem(tx, id));

/** One item in a tracker of its own. Returns the item's id. */
export async function givenItem(services, { text = "Thanks", personId = null, ...details } = {}) {
  const { itemIds } = await givenTracker(services, { personId, items: [text] });
  await editItem(services, itemIds[0], details);
  return itemIds[0];
}

export const givenQuestion = (services, personId, text, plannedOn = null) =>
  commit(services, (change) => askNextTime(change, personId, { text, plannedOn }));

/** A tracker that uses a day, a note and a line on why. Returns what `undoLettingGo` takes. */
export async function givenLetGoTracker(services, text) {
  const { id, itemIds } = await givenTracker(services, { title: "Some day", items: ["Sail"] });
  await editItem(services, itemIds[0], { plannedOn: dayOf(services.clock.now()) + 3 });
  await savePrivateNote(services, itemIds[0], `Note\n${text}`);
  return letOpenItemsGo(services, id, `Because ${text}`);
}
