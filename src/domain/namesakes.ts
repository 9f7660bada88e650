import { dayOf } from "./days";
import { type Person, relationshipLabels } from "./people";
import { formatFullDate, formatNumber } from "./wording";

export type Namesake = Pick<Person, "id" | "name" | "type" | "createdAt">;

type Distinction = (person: Namesake) => string;

/** What can tell people of one name apart, the most telling first. */
const DISTINCTIONS: Distinction[] = [
  ({ type }) => relationshipLabels[type].toLowerCase(),
  ({ createdAt }) => `added ${formatFullDate(dayOf(createdAt))}`,
];

/**
 * A label for each person's id: their name, or "Sam (colleague)" where someone shares it. Hand it
 * everyone, so that a person has the same label on every screen.
 */
export function tellApart(people: readonly Namesake[]): Map<string, string> {
  const labels = new Map(people.map(({ id, name }) => [id, name]));
  for (const namesakes of groupNamesakes(people)) {
    for (const [{ id, name }, mark] of marksFor(namesakes)) labels.set(id, `${name} (${mark})`);
  }
  return labels;
}

/** Each group has two or more people, in the order in which they were added. */
function groupNamesakes(people: readonly Namesake[]): Namesake[][] {
  const byName = groupBy(people, ({ name }) => name.toLowerCase());
  return [...byName.values()].filter(({ length }) => length > 1).map((group) => group.sort(byAge));
}

function byAge(a: Namesake, b: Namesake): number {
  return a.createdAt.getTime() - b.createdAt.getTime() || (a.id < b.id ? -1 : 1);
}

/** Each gets the first distinction that is theirs alone. Those who are left are numbered. */
function marksFor(namesakes: Namesake[]): Map<Namesake, string> {
  const marks = new Map<Namesake, string>();
  const unmarked = (): Namesake[] => namesakes.filter((person) => !marks.has(person));
  for (const distinction of DISTINCTIONS) {
    for (const [mark, [person, ...others]] of groupBy(unmarked(), distinction)) {
      if (person && others.length === 0) marks.set(person, mark);
    }
  }
  unmarked().forEach((person, index) => marks.set(person, formatNumber(index + 1)));
  return marks;
}

function groupBy(people: readonly Namesake[], keyOf: Distinction): Map<string, Namesake[]> {
  const groups = new Map<string, Namesake[]>();
  for (const person of people) {
    const key = keyOf(person);
    const group = groups.get(key) ?? [];
    group.push(person);
    groups.set(key, group);
  }
  return groups;
}
