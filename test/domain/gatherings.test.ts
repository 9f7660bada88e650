import { listNames, offerCompany, stillInJournal } from "@/domain/gatherings";

test.each([
  [["Ella"], "Ella"],
  [["Mum", "Ella"], "Ella and Mum"],
  [["Di", "Cy", "Bo", "Ana"], "Ana, Bo, Cy and Di"],
  [["Ed", "Di", "Cy", "Bo", "Ana"], "Ana, Bo, Cy and 2 others"],
])("the names %j read as %s", (names, text) => {
  expect(listNames(names)).toBe(text);
});

describe("the company on offer", () => {
  const company = ["ana", "bo", "cy", "di", "ed"].map((id) => ({
    id,
    rest: id === "bo" ? "space" : null,
  }));
  const offered = (picks) =>
    offerCompany(company, 2, { frontIds: [], chosenIds: [], ...picks }).map(({ id }) => id);

  test("is the likeliest who are not at rest", () => {
    expect(offered()).toEqual(["ana", "cy"]);
  });

  test("does not move when one of them is chosen", () => {
    expect(offered({ chosenIds: ["cy"] })).toEqual(["ana", "cy"]);
  });

  test("starts with those who were found by name, each once", () => {
    expect(offered({ frontIds: ["bo", "cy"] })).toEqual(["bo", "cy", "ana"]);
  });

  test("keeps someone who was chosen and is no longer among the likeliest", () => {
    expect(offered({ chosenIds: ["ed"] })).toEqual(["ana", "cy", "ed"]);
  });
});

test("someone who was chosen and then deleted is no longer among the company", () => {
  expect(stillInJournal(["ana", "gone"], [{ id: "ana" }, { id: "bo" }])).toEqual(["ana"]);
});
