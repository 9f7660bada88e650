import { dayOf } from "./days";
import { type Person, relationshipLabels } from "./people";
import { formatFullDate, formatNumber } from "./wording";

export type Namesake = Pick<Person, "id" | "name" | "type" | "createdAt">;

/** What can tell people of one name apart, the most telling first. */
const DISTINCTIONS: ((person: Namesake) => string)[] = [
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
    const marks = marksFor(namesakes);
    namesakes.forEach(({ id, name }, index) => labels.set(id, `${name} (${marks[index]})`));
  }
  return labels;
}

/** Each group has two or more people, in the order in which they were added. */
function groupNamesakes(people: readonly Namesake[]): Namesake[][] {
  const byName = new Map<string, Namesake[]>();
  for (const person of people) {
    const name = person.name.toLowerCase();
    const group = byName.get(name) ?? [];
    group.push(person);
    byName.set(name, group);
  }
  return [...byName.values()].filter(({ length }) => length > 1).map((group) => group.sort(byAge));
}

function byAge(a: Namesake, b: Namesake): number {
  return a.createdAt.getTime() - b.createdAt.getTime() || (a.id < b.id ? -1 : 1);
}

function marksFor(namesakes: Namesake[]): string[] {
  const telling = DISTINCTIONS.map((distinction) => namesakes.map(distinction)).find(
    (marks) => new Set(marks).size === marks.length,
  );
  return telling ?? namesakes.map((_person, index) => formatNumber(index + 1));
}
