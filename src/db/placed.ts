import { type SQL, sql } from "drizzle-orm";
import type { Day, Placed } from "@/domain/days";

function readPlaced(json: string): Placed | null {
  const [day, time] = JSON.parse(json) as [Day | null, number];
  return day === null ? null : { day, at: new Date(time) };
}

/** A day and its instant, selected as one value. */
export function placedBy(day: SQL, at: SQL): SQL<Placed | null> {
  return sql`json_array(${day}, ${at})`.mapWith(readPlaced);
}

/** For a select from `people`: their latest stage change until `lastDay` that meets a condition. */
export function latestStageChange(condition: SQL): SQL<Placed | null> {
  return sql`(
    select json_array(day, at) from stage_changes
    where person_id = people.id and day <= ${sql.placeholder("lastDay")} and ${condition}
    order by sequence desc limit 1
  )`.mapWith(readPlaced);
}
