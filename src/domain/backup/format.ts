import { z } from "zod";
import { PHOTO_FOLDER, PHOTO_OWNER_TYPES, photoSchema } from "../photos";
import { type Preferences, preferencesSchema } from "../settings";
import { ARCHIVE_RECORDS } from "./archiveRecords";
import { count, id, instant } from "./fields";
import { PEOPLE_RECORDS } from "./peopleRecords";
import { TRACKER_RECORDS } from "./trackerRecords";

export const JOURNAL_FILE = "journal.json";
export const BACKUP_FORMAT = "stillnear-backup";
export const BACKUP_VERSION = 2;
export const MAX_JOURNAL_MEGABYTES = 100;

/** A plain file name in the photo folder, so that no path can lead out of it. */
const photoPath = z.string().regex(new RegExp(`^${PHOTO_FOLDER}/[\\w-]{1,64}\\.jpg$`));

/** One record of each list. What follows from other records, such as today's score, is left out. */
export const RECORDS = {
  ...PEOPLE_RECORDS,
  ...TRACKER_RECORDS,
  ...ARCHIVE_RECORDS,
  photos: z.object({
    id,
    ownerType: z.enum(PHOTO_OWNER_TYPES),
    ownerId: id,
    fileUri: photoPath,
    width: count.min(1),
    height: count.min(1),
    ...photoSchema.shape,
    position: count.nullable().default(null),
    createdAt: instant,
  }),
};

export type ListName = keyof typeof RECORDS;
export type Records = { [Name in ListName]: z.output<(typeof RECORDS)[Name]>[] };
export const LIST_NAMES = Object.keys(RECORDS) as ListName[];

export interface Backup extends Records {
  savedAt: Date;
  settings: Preferences;
}

const uncheckedList = z.array(z.unknown());
const uncheckedLists = Object.fromEntries(LIST_NAMES.map((name) => [name, uncheckedList]));

/** A journal file whose records are still to be checked. */
export const outlineSchema = z.object({
  savedAt: instant,
  settings: preferencesSchema,
  ...(uncheckedLists as Record<ListName, typeof uncheckedList>),
});
