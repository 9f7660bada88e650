import { array, assert, asyncProperty, constantFrom, nat, record } from "fast-check";
import { addItems } from "@/actions/trackers/addItems";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { letItemGo } from "@/actions/trackers/letItemGo";
import { letOpenItemsGo, undoLettingGo } from "@/actions/trackers/letOpenItemsGo";
import { moveItem } from "@/actions/trackers/moveItem";
import { restoreStanding } from "@/actions/trackers/restoreStanding";
import { tickItem } from "@/actions/trackers/tickItem";
import { undoDeleteItem } from "@/actions/trackers/undoDeleteItem";
import { itemState } from "@/domain/itemState";
import { createTestServices, select } from "../support/services";
import { givenTracker, trackerOf } from "../support/trackers";

let services, trackerId, list;

function restate(entry, state, { before }) {
  const earlier = entry.state;
  entry.state = state;
  return async () => {
    entry.state = earlier;
    await restoreStanding(services, entry.id, before);
  };
}

// Each does one thing to the tracker and to a plain list, and returns its Undo if it has one.
const MOVES = {
  async add() {
    const [id] = await addItems(services, trackerId, "Thanks");
    list.push({ id, state: "open" });
  },
  async tickOrReopen(entry) {
    const isOpen = entry.state === "open";
    return restate(entry, isOpen ? "done" : "open", await tickItem(services, entry.id, isOpen));
  },
  async letGo(entry) {
    const state = entry.state === "done" ? "done" : "letGo";
    return restate(entry, state, await letItemGo(services, entry.id));
  },
  async letAllGo() {
    const open = list.filter(({ state }) => state === "open");
    open.forEach((entry) => (entry.state = "letGo"));
    const lettingGo = await letOpenItemsGo(services, trackerId, "No time");
    return async () => {
      open.forEach((entry) => (entry.state = "open"));
      await undoLettingGo(services, lettingGo);
    };
  },
  async move(entry, position) {
    list.splice(list.indexOf(entry), 1);
    list.splice(position, 0, entry);
    await moveItem(services, entry.id, position);
  },
  async delete(entry) {
    const index = list.indexOf(entry);
    list.splice(index, 1);
    const { item } = await deleteItem(services, entry.id);
    return async () => {
      list.splice(index, 0, entry);
      await undoDeleteItem(services, item);
    };
  },
};

function expectedProgress() {
  const [open, done, letGo] = ["open", "done", "letGo"].map(
    (state) => list.filter((entry) => entry.state === state).length,
  );
  const finished = done > 0 ? "complete" : "closed";
  const status = open > 0 || list.length === 0 ? "inProgress" : finished;
  return { done, letGo, total: done + open, status };
}

const positions = () =>
  select(services, "select position from tracker_items where tracker_id = ? order by 1", trackerId);

const otherTrackers = async () => [
  await select(services, "select * from trackers where id != ?", trackerId),
  await select(services, "select * from tracker_items where tracker_id != ?", trackerId),
];

test("progress, completion and positions follow from the items, and no other tracker changes", async () => {
  services = await createTestServices();
  await givenTracker(services, { items: ["One", "✓ Two", "Three"] });
  const step = record({
    does: constantFrom(...Object.keys(MOVES), "add", "tickOrReopen", "undo", "undo"),
    which: nat(),
    position: nat(8),
  });

  await assert(
    asyncProperty(array(step, { maxLength: 40, size: "max" }), async (steps) => {
      ({ id: trackerId } = await givenTracker(services));
      list = [];
      const undos = [];
      const others = await otherTrackers();

      for (const { does, which, position } of steps) {
        const entry = list[which % list.length];
        const move = does === "undo" ? undos.pop() : MOVES[entry ? does : "add"];
        const undo = await move?.(entry, position);
        if (undo) undos.push(undo);

        const tracker = await trackerOf(services, trackerId);
        expect(tracker.items.map((item) => ({ id: item.id, state: itemState(item) }))).toEqual(
          list,
        );
        expect(tracker).toMatchObject(expectedProgress());
        expect((await positions()).flat()).toEqual([...list.keys()]);
        expect(await otherTrackers()).toEqual(others);
      }
    }),
    { numRuns: 30, seed: 1 },
  );
});
