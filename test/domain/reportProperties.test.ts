import { assert, property } from "fast-check";
import { reportOf, summaryOf } from "../support/bonds";
import { randomCircles } from "../support/randomCircles";

const forAnyCircle = (check) => assert(property(randomCircles, check), { numRuns: 60 });

function isStrained({ contacts }) {
  const latest = contacts.slice(0, 5);
  return (
    latest.length > 0 && latest.reduce((sum, { warmth }) => sum + warmth, 0) <= 2 * latest.length
  );
}

test("everyone who is not at rest is listed exactly once", () => {
  forAnyCircle((people) => {
    const { needAttention, everyoneElse, noContactYet } = summaryOf(people);
    const listed = [
      ...[...needAttention, ...everyoneElse].map(({ person }) => person),
      ...noContactYet,
    ];

    expect(listed.map(({ name }) => name).sort()).toEqual(
      people.filter(({ stage }) => stage !== "farewell").map(({ name }) => name),
    );
  });
});

test("the summary does not depend on the order in which people are read", () => {
  forAnyCircle((people) => {
    expect(summaryOf([...people].reverse())).toEqual(summaryOf(people));
  });
});

test("no step leads towards someone with whom it feels strained", () => {
  forAnyCircle((people) => {
    const notes = people.filter(isStrained).flatMap((person) => reportOf(person).notes);

    expect(
      notes.filter(({ step }) => step.does === "reach-out" || step.kind === "experiences"),
    ).toEqual([]);
  });
});

test("strain is said before the rhythm", () => {
  forAnyCircle((people) => {
    for (const person of people.filter(isStrained))
      expect(reportOf(person).opening).toMatch(/^[^,]* felt (strained|cool)/);
  });
});

test("no sentence has a hole, a wrong plural or a negative count", () => {
  forAnyCircle((people) => {
    expect(JSON.stringify([summaryOf(people), people.map(reportOf)])).not.toMatch(
      /undefined|NaN|Infinity| null| -\d|\b[01] (days|weeks|months|years|contacts|people)\b/,
    );
  });
});
