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

/** Hand it everyone, so that namesakes are told apart. */
export function makeFindable(people: readonly ListedPerson[]): FindablePerson[] {
  const labels = tellApart(people);
  const foldedNames = fold(people.map(({ name }) => name).join("\n")).split("\n");
  return people.map((person, index) => ({
    ...person,
    label: labels.get(person.id) ?? person.name,
    foldedName: ` ${foldedNames[index]} `,
  }));
}

/** Those whose name holds every word. "an" finds Ana before Dan, and people at rest come last. */
export function findByName(
  people: readonly FindablePerson[],
  words: readonly string[],
): FindablePerson[] {
  const starts = words.map((word) => ` ${word}`);
  function rankOf({ rest, foldedName }: FindablePerson): number {
    if (rest !== null) return 2;
    return hasEveryWord(foldedName, starts) ? 0 : 1;
  }
  return people
    .filter(({ foldedName }) => hasEveryWord(foldedName, words))
    .map((person) => ({ person, rank: rankOf(person) }))
    .sort((a, b) => a.rank - b.rank || compareNames(a.person.label, b.person.label))
    .map(({ person }) => person);
}

/** Reads "maya lisbon" as "lisbon", in what was written about Maya. Null if it names nobody. */
export function separateNames(
  people: readonly FindablePerson[],
  words: readonly string[],
): { personIds: string[]; otherWords: string[] } | null {
  if (words.length < 2) return null;
  const nameWords = new Set(people.flatMap(({ foldedName }) => foldedName.split(" ")));
  const names = words.filter((word) => nameWords.has(word));
  if (names.length === 0 || names.length === words.length) return null;

  const wholeNames = names.map((name) => ` ${name} `);
  return {
    personIds: people.filter((one) => hasEveryWord(one.foldedName, wholeNames)).map(({ id }) => id),
    otherWords: words.filter((word) => !nameWords.has(word)),
  };
}
