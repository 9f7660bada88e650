import { evenly, felt, noteOn } from "../support/bonds";
import { ago } from "../support/builders";

// Today is Wednesday 10 March 2027. Lists of contacts run newest first.

test.each([
  ["2027-02-28T12:00", "Birthday today"],
  ["2028-02-28T12:00", "Birthday tomorrow"],
])("on %s a 29 February birthday reads: %s", (now, title) => {
  expect(noteOn({ birthday: "1992-02-29" }, "birthday-soon", now).title).toBe(title);
});

test("a birthday that passes in farewell gives no note", () => {
  expect(
    noteOn({ name: "Rosa", stage: "farewell", birthday: "--03-01" }, "missed-birthday"),
  ).toBeUndefined();
});

test.each([
  [27, false],
  [28, true],
])("%i days after Hide, the note shows: %s", (days, shows) => {
  const bond = { birthday: "--03-12", hiddenNotes: { "birthday-soon": ago(days).getTime() } };

  expect(noteOn(bond, "birthday-soon") !== undefined).toBe(shows);
});

test("last year's birthday is found", () => {
  expect(noteOn({ birthday: "--12-20" }, "missed-birthday").evidence).toBe(
    "It was on Dec 20, about 3 months ago.",
  );
});

test("hiding the longest quiet spell does not bring the same silence back as another note", () => {
  const bond = { contacts: evenly(60, 10, 8), hiddenNotes: { "longest-quiet": ago(1).getTime() } };

  expect(noteOn(bond, "long-silence")).toBeUndefined();
});

test("a note hidden while the clock was a year ahead is not hidden", () => {
  const bond = { birthday: "--03-12", hiddenNotes: { "birthday-soon": ago(-365).getTime() } };

  expect(noteOn(bond, "birthday-soon")).toBeDefined();
});

test.each([
  [[2, 2, 2, 2, 2], "take-space"],
  [[2, 2, 2, 2, 3], "reach-out"],
  [[1], "take-space"],
])("after warmths of %j, a silence's next step is to %s", (warmths, does) => {
  expect(noteOn({ contacts: felt(warmths, 100) }, "long-silence").step).toMatchObject({ does });
});
