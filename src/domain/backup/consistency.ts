import { idsOf } from "../ids";
import type { ListName, Records } from "./format";

/** Says what is wrong if a record stands twice, or refers to one that is not there. */
export function findInconsistency(records: Records): string | undefined {
  return findDuplicate(records) ?? findBrokenReference(records);
}

function findDuplicate(records: Records): string | undefined {
  const keys: [ListName, string[]][] = [
    ...LISTS_WITH_IDS.map((name): [ListName, string[]] => [name, idsOf(records[name])]),
    ["reminders", records.reminders.map((one) => one.personId)],
    ["hiddenPatterns", records.hiddenPatterns.map((one) => one.kind)],
    ["hiddenNotes", records.hiddenNotes.map((one) => one.personId + one.kind)],
  ];
  const [name] = keys.find(([, values]) => new Set(values).size < values.length) ?? [];
  return name && `a record of “${name}” is there twice`;
}

const LISTS_WITH_IDS = [
  "people",
  "contacts",
  "stageChanges",
  "reminders",
  "trackers",
  "trackerItems",
  "archives",
  "archiveNotes",
  "archiveMoments",
  "photos",
] as const;
const LISTS_ABOUT_PEOPLE = [
  "contacts",
  "stageChanges",
  "hiddenNotes",
  "reminders",
  "trackers",
  "archives",
] as const;

type Reference = [from: ListName, to: (typeof LISTS_WITH_IDS)[number], ids: (string | null)[]];

function findBrokenReference(records: Records): string | undefined {
  const ownersOfType = (type: string): (string | null)[] =>
    records.photos.map(({ ownerType, ownerId }) => (ownerType === type ? ownerId : null));
  const references: Reference[] = [
    ...LISTS_ABOUT_PEOPLE.map((name): Reference => [
      name,
      "people",
      records[name].map((one) => one.personId),
    ]),
    ["people", "photos", records.people.map((one) => one.coverPhotoId)],
    ["archives", "photos", records.archives.map((one) => one.coverPhotoId)],
    ["trackerItems", "trackers", records.trackerItems.map((one) => one.trackerId)],
    ["archiveNotes", "archives", records.archiveNotes.map((one) => one.archiveId)],
    ["trackerItems", "contacts", records.trackerItems.map((one) => one.contactId)],
    ["archiveMoments", "archives", records.archiveMoments.map((one) => one.archiveId)],
    ["photos", "people", ownersOfType("person")],
    ["photos", "archives", ownersOfType("archive")],
  ];
  for (const [from, to, ids] of references) {
    const known = new Set(idsOf(records[to]));
    const index = ids.findIndex((id) => id !== null && !known.has(id));
    if (index !== -1)
      return `record ${index + 1} of “${from}” refers to one that is not in “${to}”`;
  }
  return undefined;
}
