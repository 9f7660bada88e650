import { lightFormat } from "date-fns/lightFormat";
import type { z } from "zod";
import { dayToText } from "../days";
import { Refusal } from "../failures";
import { findInconsistency } from "./consistency";
import { isDayField } from "./fields";
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  headerSchema,
  JOURNAL_FILE,
  MAX_JOURNAL_MEGABYTES,
  type ListName,
  RECORDS,
} from "./format";
import { upgradeVersion1 } from "./version1";

/** It holds the time, because iOS refuses to create a folder that exists. */
export function backupFolderName(now: Date): string {
  return `Stillnear backup ${lightFormat(now, "yyyy-MM-dd HH-mm-ss")}`;
}

/** JSON with one record on each line, which a person can read and search. */
export function writeJournalFile(backup: Backup): string {
  const entries = Object.entries({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup }).map(
    ([name, value]) => {
      const isList = Array.isArray(value) && value.length > 0;
      const json = isList
        ? `[\n${linesOf(name as ListName, value).join(",\n")}\n  ]`
        : JSON.stringify(value);
      return `  "${name}": ${json}`;
    },
  );
  return `{\n${entries.join(",\n")}\n}\n`;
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
      `This backup’s ${JOURNAL_FILE} is over the limit of ${MAX_JOURNAL_MEGABYTES} MB.`,
    );
  }
}

/** Returns a backup that can be restored whole, or refuses with the cause. */
export function readJournalFile(text: string): Backup {
  const json = parseJson(text);
  const { data: header } = headerSchema.safeParse(json);
  if (!header) throw new Refusal(`That folder’s ${JOURNAL_FILE} is not a Stillnear backup.`);
  if (header.version > BACKUP_VERSION)
    throw new Refusal("That backup was saved by a newer Stillnear. Update the app to restore it.");

  const result = backupSchema.safeParse(
    header.version === 1 ? upgradeVersion1(json as Record<string, unknown>) : json,
  );
  if (!result.success) throw damaged(describeFault(result.error));
  const inconsistency = findInconsistency(result.data);
  if (inconsistency) throw damaged(inconsistency);
  return result.data;
}

function parseJson(text: string): unknown {
  try {
    // Trimming also takes off a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw damaged(`${JOURNAL_FILE} is cut short or is not JSON in UTF-8`);
  }
}

function describeFault({ issues }: z.ZodError): string {
  const [list, index, field] = issues[0]?.path ?? [];
  if (typeof index !== "number") return `its “${String(list)}” entry is missing or wrong`;
  if (field === "fileUri")
    return `the path of photo ${index + 1} does not lead to a file in its photos folder`;
  const record = `record ${index + 1} of “${String(list)}”`;
  return field === undefined
    ? `${record} is not valid`
    : `${record} has a missing or wrong “${String(field)}”`;
}

function damaged(cause: string): Refusal {
  return new Refusal(`That backup is damaged: ${cause}.`);
}
