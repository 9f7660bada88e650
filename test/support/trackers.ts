import { addItems } from "@/actions/trackers/addItems";
import { createTracker } from "@/actions/trackers/createTracker";
import { findTrackerWithItems } from "@/db/trackers";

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

export const trackerOf = (services, id) => services.db.read((tx) => findTrackerWithItems(tx, id));
