import type { z } from "zod";
import { type Bytes, toUtf8 } from "../bytes";
import { dayToText } from "../days";
import { Refusal } from "../failures";
import { findInconsistency } from "./consistency";
import { DamagedBackup, undamaged } from "./damage";
import { isDayField } from "./fields";
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  JOURNAL_FILE,
  LIST_NAMES,
  type ListName,
  MAX_JOURNAL_MEGABYTES,
  outlineSchema,
  RECORDS,
  type Records,
} from "./format";
import { mapRecords, type Pause } from "./mapRecords";
import { LISTS_SINCE_VERSION_1, upgradeRecord } from "./version1";
import { readVersionedJson } from "./versionedJson";

/** JSON with one record on each line, which a person can read and search. */
export async function writeJournalFile(backup: Backup, pause?: Pause): Promise<Bytes> {
  const { savedAt, settings } = backup;
  const head = { format: BACKUP_FORMAT, version: BACKUP_VERSION, savedAt, settings };
  const lines = await mapRecords<object, string>(backup, lineOf, pause);
  const entries = [
    ...Object.entries(head).map(([name, value]) => `  "${name}": ${JSON.stringify(value)}`),
    ...LIST_NAMES.map((name) => `  "${name}": [${lines[name].join(",")}\n  ]`),
  ];
  return toUtf8(`{\n${entries.join(",\n")}\n}\n`);
}

function lineOf(record: object, list: ListName): string {
  const fields: Record<string, z.ZodType> = RECORDS[list].shape;
  const spelled: Record<string, unknown> = { ...record };
  for (const name in spelled) {
    const value = spelled[name];
    if (typeof value === "number" && isDayField(fields[name])) spelled[name] = dayToText(value);
  }
  return `\n    ${JSON.stringify(spelled)}`;
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MAX_JOURNAL_MEGABYTES * 1_000_000) {
    throw new Refusal(
      `A backup’s journal cannot be over ${MAX_JOURNAL_MEGABYTES} MB, and this one is.`,
    );
  }
}

/** Returns a backup that can be restored whole, or refuses at its first fault, with the cause. */
export async function readJournalFile(bytes: Bytes, pause?: Pause): Promise<Backup> {
  const json = readVersionedJson(JOURNAL_FILE, BACKUP_FORMAT, bytes);
  const isVersion1 = json.version === 1;
  const outline = undamaged(
    outlineSchema,
    isVersion1 ? { ...json, ...LISTS_SINCE_VERSION_1 } : json,
  );

  function readRecord(saved: unknown, list: ListName, index: number): object {
    const record = isVersion1 ? upgradeRecord(saved, list) : saved;
    return undamaged<object>(RECORDS[list], record, [list, index]);
  }

  const records = (await mapRecords(outline, readRecord, pause)) as Records;
  const inconsistency = findInconsistency(records);
  if (inconsistency) throw new DamagedBackup(inconsistency);
  return { ...outline, ...records };
}
