import { readRecords } from "@/db/records";
import { readSettings } from "@/db/settings";
import {
  type BackupContents,
  contentsOf,
  isWholeJpeg,
  photoFilesOf,
} from "@/domain/backup/contents";
import { type Backup, JOURNAL_FILE } from "@/domain/backup/format";
import { refuseIfTooLarge, writeJournalFile } from "@/domain/backup/journalFile";
import { readSealFile, SEAL_FILE, writeSealFile } from "@/domain/backup/seal";
import type { OnStep } from "@/domain/backup/steps";
import { preferencesSchema } from "@/domain/settings";
import type { FolderWriter } from "@/services/backupFolders";
import type { Services } from "@/services/services";
import type { BackupKey } from "./backupKey";
import { packingFor, unpackJournal } from "./packing";
import { pausing } from "./pausing";

/** Android's gallery skips a folder that holds a file of this name. */
export const NO_MEDIA_FILE = ".nomedia";

interface Job {
  folder: FolderWriter;
  key: BackupKey | null;
  savedAt: Date;
  onStep: OnStep | undefined;
}

/** The file that a restore looks for is written last, so an interrupted backup never looks whole. */
export async function writeBackup(services: Services, job: Job): Promise<BackupContents> {
  const { folder, key, savedAt, onStep } = job;
  const backup = await services.db.read(async (tx) => ({
    savedAt,
    settings: preferencesSchema.parse(await readSettings(tx)),
    ...(await readRecords(tx)),
  }));
  if (!key) await folder.write(NO_MEDIA_FILE, new Uint8Array());
  const photos = await writePhotos(services, job, photoFilesOf(backup));
  await writeJournal(job, backup);

  onStep?.({ name: "finishing" });
  if (key) {
    const file = await folder.write(SEAL_FILE, writeSealFile({ savedAt, ...key.passphraseCheck }));
    readSealFile(await file.readBack());
  }
  return contentsOf(backup, photos);
}

/** Leaves out any that is missing or broken on the phone. Returns how many were written. */
async function writePhotos(
  { photos }: Services,
  { folder, key, onStep }: Job,
  paths: string[],
): Promise<number> {
  const { pathOf, pack } = packingFor(key);
  let written = 0;
  for (const [index, path] of paths.entries()) {
    onStep?.({ name: "saving", progress: { current: index + 1, total: paths.length } });
    const bytes = photos.exists(path) && (await photos.read(path));
    if (!bytes || !isWholeJpeg(bytes)) continue;
    await folder.write(pathOf(path), await pack(path, bytes));
    written += 1;
  }
  return written;
}

async function writeJournal({ folder, key, onStep }: Job, backup: Backup): Promise<void> {
  const packing = packingFor(key);
  const bytes = await writeJournalFile(backup, pausing("writing", onStep));
  const packed = await packing.pack(JOURNAL_FILE, bytes);
  refuseIfTooLarge(packed.length);
  const file = await folder.write(packing.pathOf(JOURNAL_FILE), packed);
  await unpackJournal(packing, await file.readBack(), onStep);
}
