import { type Namesake, tellApart } from "../namesakes";
import { joinedWithAnd } from "../wording";

const NAMED = 2;

/** Hand it everyone. Namesakes come back as "Sam (colleague)". */
export function withTellingNames<Person extends Namesake>(everyone: readonly Person[]): Person[] {
  const names = tellApart(everyone);
  return everyone.map((person) => {
    const name = names.get(person.id) ?? person.name;
    return name === person.name ? person : { ...person, name };
  });
}

/** "Amara", "Amara and Daniel", "Amara, Daniel and Sam", "Amara, Daniel and 2 more" */
export function someNames(names: readonly string[]): string {
  const rest = names.length - NAMED;
  const parts = rest > 1 ? [...names.slice(0, NAMED), `${rest} more`] : names;
  return joinedWithAnd(parts);
}
