import { sql } from "drizzle-orm";
import { type Day, lastCountedDay } from "@/domain/days";
import {
  type Company,
  type DayWarmths,
  foundAgainOf,
  type LookBack,
  mostOftenOf,
  type Reunion,
  roundedWarmth,
  type Totals,
  warmestOf,
} from "@/domain/lookBack/lookBack";
import { comparedRange, type DayRange, type Period } from "@/domain/lookBack/periods";
import type { Tx } from "./database";
import { listPhotosDated } from "./datedPhotos";
import { isUnmentioned, listMoments } from "./moments";
import { notAtRest } from "./rest";

const MOMENTS_SHOWN = 4;

/** A month or a year across everyone, in the same few statements however many they are. */
export async function readLookBack(tx: Tx, period: Period, today: Day): Promise<LookBack> {
  const range = {
    first: period.first,
    last: period.last < today ? period.last : lastCountedDay(today),
  };
  const before = comparedRange(period, today);
  const [row] = await tx.values<[Day | null]>(sql`select min(day) from interactions`);
  const firstContactDay = row?.[0] ?? today;
  const company = await listCompany(tx, range);
  const totalsBefore = await readTotals(tx, before, today);

  return {
    period,
    hasEarlier: firstContactDay < period.first,
    dayWarmths: await readDayWarmths(tx, range, today),
    totals: await readTotals(tx, range, today),
    totalsBefore: firstContactDay <= before.last ? totalsBefore : null,
    mostOften: mostOftenOf(company),
    warmest: warmestOf(company),
    foundAgain: foundAgainOf(company),
    moments: await listMoments(tx, range.first, range.last, MOMENTS_SHOWN),
    photos: await listPhotosDated(tx, period),
  };
}

async function readDayWarmths(tx: Tx, { first, last }: DayRange, today: Day): Promise<DayWarmths> {
  const rows = await tx.values<[Day, number]>(sql`
    select min(day, ${today}), avg(warmth) from interactions
    where day between ${first} and ${last} group by 1
  `);
  return Object.fromEntries(rows.map(([day, mean]) => [day, roundedWarmth(mean)]));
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

type CompanyRow = [
  id: string,
  name: string,
  coverPath: string | null,
  contacts: number,
  meanWarmth: number,
  gapDays: number,
  reminderDays: number,
  day: Day,
];

/** Everyone who may be named, with the longest gap that a contact in the range ended. */
async function listCompany(tx: Tx, { first, last }: DayRange): Promise<(Company & Reunion)[]> {
  // Beside `max`, SQLite takes a bare column from the row that holds the maximum.
  const rows = await tx.values<CompanyRow>(sql`
    select people.id, name, file_uri, contacts, mean_warmth, gap_days, reminder_days, day from (
      select person_id, count(*) as contacts, avg(warmth) as mean_warmth, day, max(day - coalesce((
        select max(day) from interactions where person_id = contact.person_id and day < contact.day
      ), day)) as gap_days
      from interactions as contact where day between ${first} and ${last} group by person_id
    ) as company
    join people on people.id = company.person_id
    left join photos on photos.id = cover_photo_id
    where not ${isUnmentioned}
  `);
  return rows.map(([id, name, coverPath, contacts, meanWarmth, gapDays, reminderDays, day]) => ({
    id,
    name,
    coverPath,
    contacts,
    meanWarmth,
    gapDays,
    reminderDays,
    day,
  }));
}
