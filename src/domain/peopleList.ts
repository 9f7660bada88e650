import { tellApart } from "./namesakes";
import type { Person, Stage } from "./people";
import { isDue, type ReminderStatus } from "./reminders";
import type { RestReason } from "./rest";
import { compareNames } from "./text";

/** A person with what every screen shows beside their name. */
export interface PersonProfile extends Person {
  coverPath: string | null;
  reminder: ReminderStatus;
  rest: RestReason | null;
}

type Identity = "id" | "name" | "type" | "createdAt" | "birthday" | "coverPath";
type Standing = "stage" | "score" | "lastContactDay" | "rest" | "reminder";

export interface ListedPerson extends Pick<PersonProfile, Identity | Standing> {
  /** Whether an archive of theirs says so. */
  hasDied: boolean;
}

/**
 * What a row shows. It holds no `Date`, so the query keeps the same object for as long as the row
 * is unchanged, and the row is not drawn again.
 */
export interface PersonEntry extends Omit<ListedPerson, "createdAt" | "reminder"> {
  /** Their name, told apart from a namesake's. */
  label: string;
  isDue: boolean;
}

/** Hand it everyone, so that namesakes are told apart. */
export function entriesFor(people: readonly ListedPerson[], now: Date): PersonEntry[] {
  const labels = tellApart(people);
  return people.map(({ createdAt: _createdAt, reminder, ...person }) => ({
    ...person,
    label: labels.get(person.id) ?? person.name,
    isDue: isDue(reminder, now),
  }));
}

type StageFilter = Stage | "all";
export type PeopleFilter = StageFilter | "due";
export type PeopleOrder = "name" | "lastContact" | "score";

export const peopleOrderLabels: Record<PeopleOrder, string> = {
  name: "Name",
  lastContact: "Last contact",
  score: "Score",
};

type Sortable = Pick<PersonEntry, "name" | "stage" | "score" | "lastContactDay" | "rest">;

/** People at rest come last, and of those, the ones in farewell. */
function tier({ rest }: Sortable): number {
  if (rest === null) return 0;
  return rest === "farewell" ? 2 : 1;
}

/** Whoever most needs a thought comes first. People in farewell show neither figure. */
function rank(person: Sortable, order: PeopleOrder): number {
  if (order === "name" || person.rest === "farewell") return 0;
  if (order === "score") return person.score;
  return person.lastContactDay ?? Number.MIN_SAFE_INTEGER;
}

export function arrangePeople<Listed extends Sortable>(
  people: readonly Listed[],
  filter: StageFilter,
  order: PeopleOrder,
): Listed[] {
  return people
    .filter((person) => filter === "all" || person.stage === filter)
    .sort(
      (a, b) =>
        tier(a) - tier(b) || rank(a, order) - rank(b, order) || compareNames(a.name, b.name),
    );
}
