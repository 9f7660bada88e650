import { sql } from "drizzle-orm";
import type { RestReason } from "@/domain/rest";

// These go in a select that has `people`.

/** Null for someone who is not at rest, and for a row that has no person. */
export const restReason = sql<RestReason | null>`(case
  when people.stage = 'farewell' then 'farewell'
  when people.is_taking_space then 'space'
  when exists (
    select 1 from archives as draft
    where draft.person_id = people.id and draft.finished_at is null and draft.is_begun
  ) then 'draft'
end)`;

export const atRest = sql`${restReason} is not null`;
export const notAtRest = sql`${restReason} is null`;
