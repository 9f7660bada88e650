import { counted } from "../wording";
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

export function contentsOf(backup: Backup, hasFile: (path: string) => boolean): BackupContents {
  const files = photoFilesOf(backup);
  const photos = files.filter(hasFile).length;
  return {
    savedAt: backup.savedAt,
    people: backup.people.length,
    contacts: backup.contacts.length,
    trackers: backup.trackers.length,
    archives: backup.archives.length,
    photos,
    missingPhotos: files.length - photos,
  };
}

export function describeContents({
  people,
  contacts,
  trackers,
  archives,
  photos,
  missingPhotos,
}: BackupContents): string {
  const records = [
    counted(people, "person", "people"),
    counted(contacts, "contact"),
    counted(trackers, "tracker"),
    counted(archives, "archive"),
  ];
  const held = `${records.join(", ")} and ${counted(photos, "photo")}.`;
  if (missingPhotos === 0) return held;
  return `${held} ${counted(missingPhotos, "more photo is missing, and shows as a placeholder", "more photos are missing, and show as placeholders")}.`;
}
