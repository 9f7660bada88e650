import type { Person, Stage } from "./people";
import type { ReminderStatus } from "./reminders";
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

export type StageFilter = Stage | "all";
export type PeopleFilter = StageFilter | "due";
export type PeopleOrder = "name" | "lastContact" | "score";

export const peopleOrderLabels: Record<PeopleOrder, string> = {
  name: "Name",
  lastContact: "Last contact",
  score: "Score",
};

type Sortable = Pick<ListedPerson, "name" | Standing>;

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
