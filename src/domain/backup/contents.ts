import type { Bytes } from "../bytes";
import { dayOf } from "../days";
import { formatTimeOfDay, timeOfDayAt } from "../quietHours";
import { counted, formatFullDate, joinedWithAnd } from "../wording";
import type { Backup } from "./format";

/** What a backup holds, for the user to check. */
export interface BackupContents {
  savedAt: Date;
  people: number;
  contacts: number;
  trackers: number;
  archives: number;
  photos: number;
  missingPhotos: number;
}

/** Each file once, however many rows share it. */
export function photoFilesOf(backup: Backup): string[] {
  return [...new Set(backup.photos.map((photo) => photo.fileUri))];
}

/** Whether these bytes have a JPEG's start and its end, which a blank or cut file lacks. */
export function isWholeJpeg(bytes: Bytes): boolean {
  const isEnd = (byte: number, index: number): boolean =>
    byte === 0xd9 && bytes[index - 1] === 0xff;
  // An encoder may pad the file, so the end need not be its last two bytes.
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes.findLastIndex(isEnd) !== -1;
}

/** `photos` is how many of the backup's photo files are in its folder, whole. */
export function contentsOf(backup: Backup, photos: number): BackupContents {
  return {
    savedAt: backup.savedAt,
    people: backup.people.length,
    contacts: backup.contacts.length,
    trackers: backup.trackers.length,
    archives: backup.archives.length,
    photos,
    missingPhotos: photoFilesOf(backup).length - photos,
  };
}

export function describeContents({
  people,
  contacts,
  trackers,
  archives,
  photos,
}: BackupContents): string {
  return joinedWithAnd([
    counted(people, "person", "people"),
    counted(contacts, "contact"),
    counted(trackers, "tracker"),
    counted(archives, "archive"),
    counted(photos, "photo"),
  ]);
}

/** "March 10, 2027 at 12:00 PM" */
export function describeSavedAt(savedAt: Date, is24Hours: boolean): string {
  return `${formatFullDate(dayOf(savedAt))} at ${formatTimeOfDay(timeOfDayAt(savedAt), is24Hours)}`;
}
