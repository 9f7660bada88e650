import { dayOf } from "@/domain/days";
import { notesFor } from "@/domain/reports/patternNotes";
import { reportOn } from "@/domain/reports/personReport";
import { summarize } from "@/domain/reports/summary";
import { ago, aLog } from "./builders";
import { NOW } from "./services";

export const aBond = ({ contacts = [], dueAgo = -10, stageChangedAt = null, ...details } = {}) => ({
  id: details.name ?? "Maya",
  name: "Maya",
  coverPath: null,
  type: "friend",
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

export const reportOf = (details) =>
  reportOn({ ...aBond(details), phone: "", trackerIds: {} }, [], new Date(NOW));

export const summaryOf = (people, rest = {}) =>
  summarize(
    { bonds: people.map(aBond), attendances: [], hiddenPatterns: {}, comingItems: [], ...rest },
    new Date(NOW),
  );

/** Days ago, newest first. */
export const spaced = (latest, gaps) =>
  gaps.reduce((days, gap) => [...days, days.at(-1) + gap], [latest]);

export const evenly = (latest, gap, count) =>
  Array.from({ length: count }, (_, index) => latest + index * gap);

/** Contacts with these warmths, newest first. */
export const felt = (warmths, latest = 0, gap = 1) =>
  warmths.map((warmth, index) => ({ ago: latest + index * gap, warmth }));
