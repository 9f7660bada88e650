import { suggestionFor } from "@/domain/reports/suggestions";
import { aBond } from "../support/bonds";
import { ago, TODAY } from "../support/builders";

const one = (days, warmth) => [{ ago: days, warmth }];

test.each([
  ["no contacts", {}, null],
  ["farewell", { stage: "farewell", contacts: [400] }, null],
  ["a score of 14", { stage: "drifting", reminderDays: 10, contacts: one(80, 4) }, "distant"],
  ["a score of 15", { stage: "drifting", reminderDays: 10, contacts: one(70, 4) }, null],
  ["a score of 15 from warmth alone", { contacts: one(400, 5) }, "distant"],
  ["someone already distant", { stage: "distant", contacts: [400] }, null],
  ["15 days running below 40", { contacts: one(62, 4) }, "drifting"],
  ["14 days running below 40", { contacts: one(61, 4) }, null],
  ["a drifting score of 70", { stage: "drifting", contacts: one(15, 1) }, "steady"],
  ["a drifting score of 69", { stage: "drifting", contacts: one(16, 1) }, null],
  [
    "a contact after the move to distant",
    { stage: "distant", stageChangedAt: ago(21), contacts: [20] },
    "steady",
  ],
  [
    "no contact after the move to distant",
    { stage: "distant", stageChangedAt: ago(19), contacts: [20] },
    null,
  ],
  [
    "no contact after being added as drifting",
    { stage: "drifting", createdAt: ago(0), contacts: [2] },
    null,
  ],
  ["a stage change 14 days ago", { stageChangedAt: ago(14), contacts: [400] }, null],
  ["a stage change 15 days ago", { stageChangedAt: ago(15), contacts: [400] }, "distant"],
  ["Not now 28 days ago", { suggestionDeclinedAt: ago(28), contacts: [400] }, null],
  ["Not now 29 days ago", { suggestionDeclinedAt: ago(29), contacts: [400] }, "distant"],
  ["someone added today", { createdAt: ago(0), contacts: [400] }, "distant"],
])("the suggestion for %s", (_case, bond, stage) => {
  expect(suggestionFor(aBond(bond), TODAY)?.stage ?? null).toBe(stage);
});
