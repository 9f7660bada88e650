import { and, between, eq, getTableColumns, not } from "drizzle-orm";
import { dayToText } from "@/domain/days";
import type { DayRange } from "@/domain/lookBack/periods";
import type { Photo } from "@/domain/photos";
import type { Tx } from "./database";
import { isUnmentioned } from "./moments";
import { people, photos } from "./schema";

/** The photos taken in a range, oldest first. An archive's are never brought up unasked. */
export function listPhotosDated(tx: Tx, { first, last }: DayRange): Promise<Photo[]> {
  return tx
    .select(getTableColumns(photos))
    .from(photos)
    .innerJoin(people, eq(people.id, photos.personId))
    .where(and(between(photos.takenAt, dayToText(first), dayToText(last)), not(isUnmentioned)))
    .orderBy(photos.takenAt, photos.sequence);
}
