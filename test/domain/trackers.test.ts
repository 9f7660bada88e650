import { checked } from "@/domain/failures";
import { itemFormSchema } from "@/domain/itemForm";
import { findLackOfRoom } from "@/domain/itemLines";
import { closingLine, itemTitle, trackerFootnote } from "@/domain/itemWording";
import { completionMessage, OPEN, trackerContext, trackerSchema } from "@/domain/trackers";
import { TODAY } from "../support/builders";

const anItem = (details) => ({
  ...OPEN,
  text: "Sorry",
  plannedOn: null,
  outcome: "",
  letGoReason: "",
  ...details,
});
const aTracker = (details) => ({
  title: "Soon",
  kind: "words",
  status: "inProgress",
  total: 0,
  letGo: 0,
  lastDoneOn: null,
  ...details,
});

describe("an item's form", () => {
  const typed = {
    text: "Thanks",
    plannedOn: TODAY + 1,
    doneOn: null,
    outcome: "Well",
    letGoReason: "Late",
  };
  const save = (item, changes) =>
    checked(itemFormSchema(TODAY, anItem(item)), { ...typed, ...changes });
  const untouched = { text: "Thanks", plannedOn: null, doneOn: null, outcome: "", letGoReason: "" };

  test.each([
    ["open", {}, { plannedOn: TODAY + 1 }],
    ["done", { doneOn: TODAY }, { doneOn: TODAY, outcome: "Well" }],
    ["let go", { letGoOn: TODAY }, { letGoReason: "Late" }],
  ])("saves only the fields of an item that is by then %s", (_state, item, saved) => {
    expect(save(item)).toEqual({ ...untouched, ...saved });
  });

  test.each([
    [{ text: " " }, "Write something, or delete the item."],
    [{ plannedOn: TODAY + 40_000 }, "Choose a nearer day."],
  ])("refuses %j", (changes, reason) => {
    expect(() => save({}, changes)).toThrow(reason);
  });
});

test("a tracker needs a title", () => {
  expect(() => checked(trackerSchema, { title: " ", kind: "words", personId: null })).toThrow(
    "Enter a title.",
  );
});

test.each([
  ["words", {}, "To say", ""],
  ["experiences", {}, "To share", ""],
  ["words", { doneOn: TODAY, outcome: "She laughed" }, "Said", "Said on Mar 10 · She laughed"],
  ["experiences", { doneOn: TODAY }, "Shared", "Shared on Mar 10"],
  ["words", { letGoOn: TODAY, letGoReason: "Too late" }, "Let go", "Let go on Mar 10 · Too late"],
])("an item of %s with %j is headed “%s” and ends “%s”", (kind, details, title, line) => {
  expect(itemTitle(kind, anItem(details))).toBe(title);
  expect(closingLine(kind, anItem(details), TODAY)).toBe(line);
});

test.each([
  [{}, "Nothing in it yet"],
  [{ total: 2, letGo: 2 }, "2 let go"],
  [{ total: 2, status: "complete", lastDoneOn: TODAY }, "Completed on March 10, 2027"],
  [{ total: 2, isAtRest: true, lastDoneOn: TODAY }, ""],
])("the card of %j ends “%s”", (details, footnote) => {
  expect(trackerFootnote(aTracker(details))).toBe(footnote);
});

test.each([
  ["words", "Maya", "Words to share · Maya"],
  ["experiences", null, "Experiences"],
])("a tracker of %s for %s is headed “%s”", (kind, personName, heading) => {
  expect(trackerContext({ kind, personName })).toBe(heading);
});

test.each([
  ["words", "“Soon” is complete. You said everything you meant to. Well done."],
  ["experiences", "“Soon” is complete. You shared every one. Well done."],
])("completing a tracker of %s says so", (kind, message) => {
  expect(completionMessage(aTracker({ kind }))).toBe(message);
});

test("items that were let go take up room too", () => {
  expect(findLackOfRoom(aTracker({ total: 990, letGo: 10 }), 1)).toBe(
    "A tracker holds 1,000 items, and “Soon” is full. Delete some to add more.",
  );
});
