import { sql } from "drizzle-orm";
import type { Day } from "@/domain/days";
import {
  type Company,
  type DayWarmths,
  foundAgainOf,
  type LookBack,
  MOMENTS_SHOWN,
  mostOftenOf,
  type Reunion,
  spreadMoments,
  type Totals,
  warmestOf,
} from "@/domain/lookBack/lookBack";
import {
  comparedRange,
  countedPart,
  type DayRange,
  type Period,
  quartersOf,
} from "@/domain/lookBack/periods";
import type { Moment } from "@/domain/reports/moments";
import { nearestWarmth } from "@/domain/reports/phrases";
import type { Tx } from "./database";
import { listPhotosDated } from "./datedPhotos";
import { readFaces } from "./faces";
import { isUnmentioned, listMoments } from "./moments";
import { notAtRest } from "./rest";

/** A month or a year across everyone, in the same few statements however many they are. */
export async function readLookBack(tx: Tx, period: Period, today: Day): Promise<LookBack> {
  const range = countedPart(period, today);
  const before = comparedRange(period, today);
  const [row] = await tx.values<[Day | null]>(sql`select min(day) from interactions`);
  const firstContactDay = Math.min(row?.[0] ?? today, today);
  const company = await listCompany(tx, range, today);
  const totalsBefore = await readTotals(tx, before, today);

  return {
    period,
    firstContactDay,
    dayWarmths: await readDayWarmths(tx, range, today),
    totals: await readTotals(tx, range, today),
    totalsBefore: firstContactDay <= before.last ? totalsBefore : null,
    mostOften: mostOftenOf(company),
    warmest: warmestOf(company),
    foundAgain: foundAgainOf(company),
    moments: await listPeriodMoments(tx, period, today),
    photos: await listPhotosDated(tx, period),
  };
}

async function listPeriodMoments(tx: Tx, period: Period, today: Day): Promise<Moment[]> {
  const byQuarter = [];
  for (const quarter of quartersOf(period).filter(({ first }) => first <= today)) {
    const { first, last } = countedPart(quarter, today);
    byQuarter.push(await listMoments(tx, first, last, MOMENTS_SHOWN));
  }
  return spreadMoments(byQuarter);
}

async function readDayWarmths(tx: Tx, { first, last }: DayRange, today: Day): Promise<DayWarmths> {
  const rows = await tx.values<[Day, number]>(sql`
    select min(day, ${today}), avg(warmth) from interactions
    where day between ${first} and ${last} group by 1
  `);
  return Object.fromEntries(rows.map(([day, mean]) => [day, nearestWarmth(mean)]));
}

async function readTotals(tx: Tx, { first, last }: DayRange, today: Day): Promise<Totals> {
  const [row = []] = await tx.values<number[]>(sql`
    select * from (
      select count(distinct min(day, ${today})), count(distinct person_id) from interactions
      where day between ${first} and ${last}
    ), (
      select total(kind = 'words'), total(kind = 'experiences') from tracker_items
      join trackers on trackers.id = tracker_id left join people on people.id = person_id
      where done_on between ${first} and ${last} and ${notAtRest}
    )
  `);
  const [days = 0, people = 0, said = 0, shared = 0] = row;
  return { days, people, said, shared };
}

type MeetingRow = [
  personId: string,
  contacts: number,
  meanWarmth: number,
  gapDays: number,
  day: Day,
];

/** Everyone who may be named, with the longest gap that a contact in the range ended. */
async function listCompany(
  tx: Tx,
  { first, last }: DayRange,
  today: Day,
): Promise<(Company & Reunion)[]> {
  // Beside `max`, SQLite takes a bare column from the row that holds the maximum.
  const meetings = await tx.values<MeetingRow>(sql`
    select person_id, count(*), avg(warmth), max(min(day, ${today}) - coalesce((
      select max(day) from interactions where person_id = contact.person_id and day < contact.day
    ), day)), min(day, ${today})
    from interactions as contact
    where person_id in (select id from people where not ${isUnmentioned})
      and day between ${first} and ${last}
    group by person_id
  `);
  const faces = await readFaces(tx);
  return meetings.flatMap(([personId, contacts, meanWarmth, gapDays, day]) => {
    const face = faces.get(personId);
    return face ? { contacts, meanWarmth, gapDays, day, ...face } : [];
  });
}
