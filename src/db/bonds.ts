import { eq, sql } from "drizzle-orm";
import { type Day, dayToText, lastCountedDay } from "@/domain/days";
import { latestWeeksStart } from "@/domain/history";
import { type Bond, GAPS_CONSIDERED } from "@/domain/reports/bond";
import { gapsReach, packedContacts, scoringReach, unpackContactLog } from "./contactLogs";
import type { Tx } from "./database";
import { itemIs } from "./itemState";
import { coverAndReminder } from "./people";
import { latestStageChange } from "./placed";
import { people, photos, reminders } from "./schema";
import { builtForWhom, type Whom } from "./whom";

/** How much of each person's past to read. */
export interface Slice {
  today: Day;
  /** The rules may judge any of this many days back. */
  days: number;
  /** The length of the trend, this week included. */
  weeks: number;
}

const hiddenNotes = sql`(
  select json_group_object(kind, hidden_at) from hidden_notes where person_id = people.id
)`.mapWith((json: string) => JSON.parse(json) as Bond["hiddenNotes"]);

const oldestUnsaid = sql`(
  select json_object('trackerId', tracker.id, 'text', item.text, 'writtenAt', min(item.created_at))
  from trackers as tracker join tracker_items as item on item.tracker_id = tracker.id
  where tracker.person_id = people.id and tracker.kind = 'words' and not tracker.is_for_next_time
    and ${itemIs("open", "item")}
  having count(*) > 0
)`.mapWith((json: string) => JSON.parse(json) as Bond["oldestUnsaid"]);

const finishedWeeks = sql`(
  select json_group_array(score) from (
    select score from score_history
    where person_id = people.id and week_start >= ${sql.placeholder("firstWeek")} order by week_start
  )
)`.mapWith((json: string) => JSON.parse(json) as number[]);

const { id, name, type, stage, reminderDays, birthday, createdAt, firstContactDay } = people;

const selectBonds = builtForWhom(people.id, (tx, isConcerned) =>
  tx
    .select({
      id,
      name,
      type,
      stage,
      reminderDays,
      birthday,
      createdAt,
      firstContactDay,
      ...coverAndReminder,
      suggestionDeclinedAt: people.suggestionDeclinedAt,
      stageChange: latestStageChange(sql`to_stage = people.stage`),
      hiddenNotes,
      oldestUnsaid,
      finishedWeeks,
      contacts: packedContacts(sql`min(${scoringReach}, ${gapsReach(GAPS_CONSIDERED)})`),
    })
    .from(people)
    .innerJoin(reminders, eq(reminders.personId, people.id))
    .leftJoin(photos, eq(photos.id, people.coverPhotoId))
    .where(isConcerned),
);

/** One person's bond, or everyone's, in one statement. */
export async function listBonds(
  tx: Tx,
  { today, days, weeks }: Slice,
  whom?: Whom,
): Promise<Bond[]> {
  const rows = await selectBonds(tx, whom, {
    today,
    lastDay: lastCountedDay(today),
    firstScoredDay: today - days,
    firstWeek: dayToText(latestWeeksStart(weeks, today)),
  });
  return rows.map((row) =>
    Object.assign(row, { log: unpackContactLog(row.contacts, row.firstContactDay, today) }),
  );
}
