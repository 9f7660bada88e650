import { PHOTO_FOLDER } from "./photos";
import { counted, stamped } from "./wording";

export function exportFolderName(now: Date, index: number): string {
  const name = stamped("Stillnear damaged files", now);
  return index === 0 ? name : `${name} (${index + 1})`;
}

export function describeSetAside(journals: { paths: string[] }[]): string {
  const photos = journals
    .flatMap(({ paths }) => paths)
    .filter((path) => path.startsWith(PHOTO_FOLDER));
  return `${counted(journals.length, "journal")} and ${counted(photos.length, "photo")}`;
}

export function describeExport({ unreadable }: { unreadable: number }): string {
  const place = "The folder’s name starts with “Stillnear damaged files”.";
  if (unreadable === 0) return place;
  return `${place} It lacks ${counted(unreadable, "file")} that this phone could not read.`;
}
