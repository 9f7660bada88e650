import { addItems } from "@/actions/trackers/addItems";
import { createTracker } from "@/actions/trackers/createTracker";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { deleteTracker } from "@/actions/trackers/deleteTracker";
import { editItem } from "@/actions/trackers/editItem";
import { editTracker } from "@/actions/trackers/editTracker";
import { moveItem } from "@/actions/trackers/moveItem";
import { tickItem } from "@/actions/trackers/tickItem";
import { undoDeleteItem } from "@/actions/trackers/undoDeleteItem";

const A_TRACKER = { title: "New", kind: "words", personId: null };

export const trackersCases = {
  createTracker: (on) => createTracker(on, A_TRACKER),
  editTracker: (on, the) => editTracker(on, the.tracker, A_TRACKER),
  deleteTracker: (on, the) => deleteTracker(on, the.tracker),
  addItems: (on, the) => addItems(on, the.tracker, "One\nTwo"),
  tickItem: (on, the) => tickItem(on, the.openItem, true),
  editItem: (on, the) => editItem(on, the.openItem, { text: "New", doneOn: null, outcome: "" }),
  moveItem: (on, the) => moveItem(on, the.openItem, 0),
  deleteItem: (on, the) => deleteItem(on, the.openItem),
  undoDeleteItem: (on, the) => undoDeleteItem(on, the.deletedItem),
};
