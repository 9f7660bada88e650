import type { z } from "zod";
import { type Bytes, toUtf8 } from "../bytes";
import { dayToText } from "../days";
import { Refusal } from "../failures";
import { findInconsistency } from "./consistency";
import { DamagedBackup, describeFault } from "./damage";
import { isDayField } from "./fields";
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  JOURNAL_FILE,
  type ListName,
  MAX_JOURNAL_MEGABYTES,
  RECORDS,
} from "./format";
import { upgradeVersion1 } from "./version1";
import { readVersionedJson } from "./versionedJson";

/** JSON with one record on each line, which a person can read and search. */
export function writeJournalFile(backup: Backup): Bytes {
  const entries = Object.entries({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup }).map(
    ([name, value]) => {
      const isList = Array.isArray(value) && value.length > 0;
      const json = isList
        ? `[\n${linesOf(name as ListName, value).join(",\n")}\n  ]`
        : JSON.stringify(value);
      return `  "${name}": ${json}`;
    },
  );
  return toUtf8(`{\n${entries.join(",\n")}\n}\n`);
}

function linesOf(name: ListName, records: object[]): string[] {
  const dayFields = Object.entries<z.ZodType>(RECORDS[name].shape).filter(([, field]) =>
    isDayField(field),
  );
  return records.map((record) => {
    const spelled: Record<string, unknown> = { ...record };
    for (const [field] of dayFields) {
      const day = spelled[field];
      if (typeof day === "number") spelled[field] = dayToText(day);
    }
    return `    ${JSON.stringify(spelled)}`;
  });
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MAX_JOURNAL_MEGABYTES * 1_000_000) {
    throw new Refusal(
      `A backup’s journal cannot be over ${MAX_JOURNAL_MEGABYTES} MB, and this one is.`,
    );
  }
}

/** Returns a backup that can be restored whole, or refuses with the cause. */
export function readJournalFile(bytes: Bytes): Backup {
  const json = readVersionedJson(JOURNAL_FILE, BACKUP_FORMAT, bytes);
  const result = backupSchema.safeParse(json.version === 1 ? upgradeVersion1(json) : json);
  if (!result.success) throw new DamagedBackup(describeFault(result.error));
  const inconsistency = findInconsistency(result.data);
  if (inconsistency) throw new DamagedBackup(inconsistency);
  return result.data;
}
