import { tellApart } from "../namesakes";
import type { ListedPerson } from "../peopleList";
import { compareNames } from "../text";
import { fold, hasEveryWord } from "./fold";

export interface FindablePerson extends ListedPerson {
  /** Their name, with what tells them from a namesake. */
  label: string;
  /** Between spaces, so that the start and the end of each word can be looked for. */
  foldedName: string;
}

/** Everyone by name, with those at rest last. */
export function makeFindable(people: readonly ListedPerson[]): FindablePerson[] {
  const labels = tellApart(people);
  const foldedNames = fold(people.map(({ name }) => name).join("\n")).split("\n");
  return people
    .map((person, index) => ({
      ...person,
      label: labels.get(person.id) ?? person.name,
      foldedName: ` ${foldedNames[index]} `,
    }))
    .sort((a, b) => Number(a.rest !== null) - Number(b.rest !== null) || compareNames(a.label, b.label));
}

/** Those whose name holds every word. "an" finds Ana before Dan. */
export function findByName(
  people: readonly FindablePerson[],
  words: readonly string[],
): FindablePerson[] {
  const found = people.filter(({ foldedName }) => hasEveryWord(foldedName, words));
  const starts = words.map((word) => ` ${word}`);
  const closest = found.filter(({ foldedName }) => hasEveryWord(foldedName, starts));
  return [...new Set([...closest, ...found])];
}

/** Reads "maya lisbon" as "lisbon", in what was written about Maya. Null if it names nobody. */
export function separateNames(
  people: readonly FindablePerson[],
  words: readonly string[],
): { personIds: string[]; otherWords: string[] } | null {
  const isName = (word: string): boolean =>
    people.some(({ foldedName }) => foldedName.includes(` ${word} `));
  const names = words.length > 1 ? words.filter(isName) : [];
  if (names.length === 0 || names.length === words.length) return null;

  const wholeNames = names.map((name) => ` ${name} `);
  return {
    personIds: people.filter((one) => hasEveryWord(one.foldedName, wholeNames)).map(({ id }) => id),
    otherWords: words.filter((word) => !names.includes(word)),
  };
}
