import { dayOf } from "@/domain/days";
import { notesFor } from "@/domain/reports/patternNotes";
import { ago, aLog } from "./builders";
import { NOW } from "./services";

export const aBond = ({ contacts = [], dueAgo = -10, stageChangedAt = null, ...details } = {}) => ({
  id: details.name ?? "Maya",
  name: "Maya",
  coverPath: null,
  stage: "active",
  reminderDays: 30,
  birthday: null,
  createdAt: ago(500),
  reminder: { state: "scheduled", dueAt: ago(dueAgo) },
  log: aLog(contacts),
  finishedWeeks: [],
  stageChange: stageChangedAt && { at: stageChangedAt, day: dayOf(stageChangedAt) },
  rest: details.stage === "farewell" ? "farewell" : null,
  suggestionDeclinedAt: null,
  hiddenNotes: {},
  oldestUnsaid: null,
  ...details,
});

export const noteOn = (details, kind, now = NOW) =>
  notesFor(aBond(details), new Date(now)).find((note) => note.kind === kind);
