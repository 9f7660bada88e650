import { type Day, daysSince } from "./days";
import type { Person, Stage } from "./people";
import type { ReminderStatus } from "./reminders";
import type { RestReason } from "./rest";
import { compareNames } from "./text";
import { daysAgo } from "./wording";

/** A person with what every screen shows beside their name. */
export interface PersonProfile extends Person {
  coverPath: string | null;
  reminder: ReminderStatus;
  rest: RestReason | null;
}

export type ListedPerson = Pick<
  PersonProfile,
  | "id"
  | "name"
  | "type"
  | "createdAt"
  | "birthday"
  | "stage"
  | "score"
  | "lastContactDay"
  | "rest"
  | "coverPath"
  | "reminder"
>;

export type StageFilter = Stage | "all";
export type PeopleOrder = "name" | "lastContact" | "score";

export const peopleOrderLabels: Record<PeopleOrder, string> = {
  name: "Name",
  lastContact: "Last contact",
  score: "Score",
};

/** "24 days ago", or null for someone with no contact. */
export function sinceLastContact(lastContactDay: Day | null, today: Day): string | null {
  const days = lastContactDay === null ? null : daysSince(lastContactDay, today);
  return days === null ? null : daysAgo(days);
}

/**
 * By last contact and by score, whoever most needs a thought comes first. People in farewell show
 * neither figure, so they come last.
 */
function rank(person: ListedPerson, order: PeopleOrder): number {
  if (order === "name") return 0;
  if (person.stage === "farewell") return Number.MAX_SAFE_INTEGER;
  if (order === "score") return person.score;
  return person.lastContactDay ?? Number.MIN_SAFE_INTEGER;
}

export function arrangePeople(
  people: readonly ListedPerson[],
  filter: StageFilter,
  order: PeopleOrder,
): ListedPerson[] {
  return people
    .filter((person) => filter === "all" || person.stage === filter)
    .sort((a, b) => rank(a, order) - rank(b, order) || compareNames(a.name, b.name));
}
