import { plannedLabel, progressLabel, trackerFootnote } from "@/domain/itemWording";
import { completionMessage } from "@/domain/trackers";
import { TODAY } from "../support/builders";

test.each([
  [-1, "Was for Mar 9"],
  [0, "Today"],
  [1, "Tomorrow"],
  [6, "Tuesday"],
  [7, "Mar 17"],
  [365, "Mar 9, 2028"],
])("on Wednesday 10 March, a day %i ahead reads %p", (ahead, label) => {
  expect(plannedLabel(TODAY + ahead, TODAY)).toBe(label);
});

test.each([
  [false, "Next: Record his stories"],
  [true, ""],
])("when being at rest is %p, a card's last line is %p", (isAtRest, line) => {
  const tracker = { total: 1, letGo: 0, nextItem: { text: "Record his stories" }, isAtRest };

  expect(trackerFootnote(tracker)).toBe(line);
});

test("a tracker with an item let go is not said to have had every one shared", () => {
  const tracker = { title: "Summer", kind: "experiences", letGo: 1 };

  expect(completionMessage(tracker)).toBe("“Summer” is complete. Nothing in it is waiting now.");
});

test.each([
  ["inProgress", false, "Shared so far"],
  ["inProgress", true, "Shared"],
  ["complete", false, "Complete"],
])("the figure of a tracker that is %s, at rest: %s, is labelled %s", (status, isAtRest, label) => {
  expect(progressLabel({ kind: "experiences", status, isAtRest })).toBe(label);
});
