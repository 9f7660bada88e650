import { contactTitle, deletionConsequence, loggedMessage } from "@/domain/contactWording";
import { TODAY } from "../support/builders";

test.each([
  [0, "Call · Today"],
  [1, "Call · Yesterday"],
  [2, "Call · Mar 8"],
  [-366, "Call · Mar 10, 2028"],
])("a call %i days ago is titled “%s”", (days, title) => {
  expect(contactTitle({ kind: "call", day: TODAY - days }, TODAY)).toBe(title);
});

test("a gathering is logged for its number of people", () => {
  expect(loggedMessage("visit", 5)).toBe("Visit logged for 5 people");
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
