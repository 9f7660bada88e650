import * as fc from "fast-check";
import { tellApart } from "@/domain/namesakes";
import { ago } from "../support/builders";

const withIds = (people) =>
  people.map((details, index) => ({
    id: `id-${index}`,
    name: "Sam",
    type: "friend",
    createdAt: ago(0),
    ...details,
  }));
const labelsOf = (...people) => [...tellApart(withIds(people)).values()];

test("a name that nobody shares stays as it is", () => {
  expect(labelsOf({ name: "Maya" }, { name: "Sam" })).toEqual(["Maya", "Sam"]);
});

test("namesakes are told apart by their relationship", () => {
  expect(labelsOf({}, { name: "sam", type: "colleague" }, { name: "Maya" })).toEqual([
    "Sam (friend)",
    "sam (colleague)",
    "Maya",
  ]);
});

test("two friends of one name are told apart by when they were added", () => {
  expect(labelsOf({ createdAt: ago(9) }, {})).toEqual([
    "Sam (added March 1, 2027)",
    "Sam (added March 10, 2027)",
  ]);
});

test("two added on one day are numbered in the order of adding", () => {
  expect(labelsOf({ createdAt: new Date("2027-03-10T15:00") }, {})).toEqual(["Sam (2)", "Sam (1)"]);
});

test("the one colleague keeps that label beside two friends who need numbers", () => {
  expect(labelsOf({}, { type: "colleague" }, {})).toEqual([
    "Sam (1)",
    "Sam (colleague)",
    "Sam (2)",
  ]);
});

describe("in any circle", () => {
  const circles = fc
    .array(
      fc.record({
        name: fc.constantFrom("Sam", "Maya", "Noor"),
        type: fc.constantFrom("friend", "family"),
        createdAt: fc.nat(2).map(ago),
      }),
    )
    .map(withIds);
  const always = (check) => fc.assert(fc.property(circles, check), { seed: 1 });

  test("no two people share a label", () => {
    always((people) => {
      expect(new Set(tellApart(people).values()).size).toBe(people.length);
    });
  });

  test("a label does not depend on the order of the list", () => {
    always((people) => {
      expect(tellApart([...people].reverse())).toEqual(tellApart(people));
    });
  });
});
