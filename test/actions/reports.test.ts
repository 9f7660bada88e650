import { changeStage } from "@/actions/people/changeStage";
import { confirmSuggestion, undoConfirm } from "@/actions/reports/confirmSuggestion";
import { declineSuggestion, undoDecline } from "@/actions/reports/declineSuggestion";
import { hideNote, showNotesAgain } from "@/actions/reports/hideNote";
import { hidePattern, showPatternAgain } from "@/actions/reports/hidePattern";
import { readHiddenPatterns } from "@/db/hidden";
import { givenPerson, profileOf } from "../support/builders";
import { readReport, readTab } from "../support/reports";
import { createTestServices, select } from "../support/services";

let services, maya, jon;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services, { birthday: "--03-12", contactsAgo: [70] });
  jon = await givenPerson(services, { name: "Jon", contactsAgo: [70] });
});

const suggested = async () =>
  (await readTab(services)).suggestions.map(({ person }) => person.name);
const notesOn = async (id) => (await readReport(services, id)).notes.map(({ kind }) => kind);

test("confirming moves that person and nobody else", async () => {
  await confirmSuggestion(services, maya, "drifting");

  expect(await select(services, "select name, stage from people order by name")).toEqual([
    ["Jon", "active"],
    ["Maya", "drifting"],
  ]);
});

test("a move that is no longer suggested is refused", async () => {
  await changeStage(services, maya, "farewell");

  await expect(confirmSuggestion(services, maya, "drifting")).rejects.toThrow(
    "This move is no longer suggested.",
  );
});

test("undoing a move leaves no stage change behind, and the suggestion is back", async () => {
  const move = await confirmSuggestion(services, maya, "drifting");
  await confirmSuggestion(services, jon, "drifting");

  await undoConfirm(services, maya, move);

  expect(await select(services, "select person_id from stage_changes")).toEqual([[jon]]);
  expect(await suggested()).toEqual(["Maya"]);
});

test("Undo does not take back a later change of stage", async () => {
  const move = await confirmSuggestion(services, maya, "drifting");
  await changeStage(services, maya, "distant");

  await expect(undoConfirm(services, maya, move)).rejects.toThrow("has changed again");
  expect(await profileOf(services, maya)).toMatchObject({ stage: "distant" });
});

test("undoing Not now brings back that suggestion only", async () => {
  await declineSuggestion(services, maya);
  await declineSuggestion(services, jon);

  await undoDecline(services, maya);

  expect(await suggested()).toEqual(["Maya"]);
});

describe("with every note hidden", () => {
  beforeEach(async () => {
    await hideNote(services, maya, "birthday-soon");
    await hideNote(services, maya, "long-silence");
    await hideNote(services, jon, "long-silence");
  });

  test("one kind can be shown again", async () => {
    await showNotesAgain(services, maya, "long-silence");

    expect([await notesOn(maya), await notesOn(jon)]).toEqual([["long-silence"], []]);
  });

  test("all of one person's can be shown again", async () => {
    await showNotesAgain(services, maya);

    expect([await notesOn(maya), await notesOn(jon)]).toEqual([
      ["birthday-soon", "long-silence"],
      [],
    ]);
  });
});

test("showing one circle pattern again leaves another hidden", async () => {
  await hidePattern(services, "fewer-visits");
  await hidePattern(services, "warmer-kind");

  await showPatternAgain(services, "fewer-visits");

  expect(Object.keys(await services.db.read(readHiddenPatterns))).toEqual(["warmer-kind"]);
});
