import { deletionConsequence, loggedMessage } from "@/domain/contactWording";
import { listNames } from "@/domain/gatherings";

test.each([
  [["Ella"], "Ella"],
  [["Mum", "Ella"], "Ella and Mum"],
  [["Di", "Cy", "Bo", "Ana"], "Ana, Bo, Cy and Di"],
  [["Ed", "Di", "Cy", "Bo", "Ana"], "Ana, Bo, Cy and 2 others"],
])("the names %j read as %s", (names, text) => {
  expect(listNames(names)).toBe(text);
});

test("a contact of the kind Other is not called “Other logged”", () => {
  expect(loggedMessage("other", 1)).toBe("Contact logged");
});

test.each([
  [0, /that remain\.$/],
  [1, /The item that you ticked in it stays ticked\.$/],
  [2, /The 2 items that you ticked in it stay ticked\.$/],
])("the question on deleting a contact with %i ticks ends in %s", (ticks, ending) => {
  expect(deletionConsequence("alone", ticks)).toMatch(ending);
});
