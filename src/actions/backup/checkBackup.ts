import {
  type BackupContents,
  contentsOf,
  isWholeJpeg,
  photoFilesOf,
} from "@/domain/backup/contents";
import { DamagedBackup } from "@/domain/backup/damage";
import { type Backup, JOURNAL_FILE } from "@/domain/backup/format";
import { refuseIfTooLarge } from "@/domain/backup/journalFile";
import { type PassphraseCheck, readSealFile, type Seal, SEAL_FILE } from "@/domain/backup/seal";
import type { OnStep } from "@/domain/backup/steps";
import type { Bytes } from "@/domain/bytes";
import { isStorageFull, Refusal } from "@/domain/failures";
import type { PickedFolder, Staging } from "@/services/backupFolders";
import type { Services } from "@/services/services";
import { withPhotoFiles } from "../photos/photoFiles";
import type { BackupKey } from "./backupKey";
import { discardStagedBackup } from "./discardStagedBackup";
import { type Packing, packingFor, unpackJournal } from "./packing";

// Far more than any photo that the app stores. A larger file is not read into memory.
const MAX_PHOTO_BYTES = 30_000_000;

export interface CheckedBackup {
  backup: Backup;
  /** The photos that the folder holds whole. They wait in staging. */
  photoPaths: string[];
  contents: BackupContents;
  passphraseCheck: PassphraseCheck | undefined;
}

interface Source {
  folder: PickedFolder;
  staging: Staging;
}

/** What a passphrase for this folder is checked against. Null unless it holds a sealed backup. */
export function findSeal(services: Services, folder: PickedFolder): Promise<Seal | null> {
  return readFolder(services, folder, readSeal);
}

/** Reads and checks a whole backup, with its key if it is sealed. It leaves the journal alone. */
export function checkBackup(
  services: Services,
  folder: PickedFolder,
  key: BackupKey | null,
  onStep?: OnStep,
): Promise<CheckedBackup> {
  return readFolder(services, folder, async (source) => {
    const packing = packingFor(key);
    const packed = await readFile(source, packing.pathOf(JOURNAL_FILE));
    if (!packed) {
      throw new Refusal(
        "That folder holds no whole backup. Choose one whose name starts with “Stillnear”, and download it first if it is in the cloud.",
      );
    }
    const backup = await unpackJournal(packing, packed, onStep);
    // Backups with one passphrase share a key, so only the date tells their journals apart.
    if (key && (await readSeal(source))?.savedAt.getTime() !== backup.savedAt.getTime())
      throw new DamagedBackup("its files come from different backups");

    const photoPaths = await stagePhotos(source, packing, photoFilesOf(backup), onStep);
    const contents = contentsOf(backup, photoPaths.length);
    return { backup, photoPaths, contents, passphraseCheck: key?.passphraseCheck };
  });
}

async function readFolder<Result>(
  services: Services,
  folder: PickedFolder,
  read: (source: Source) => Promise<Result>,
): Promise<Result> {
  const { staging } = services.backupFolders;
  try {
    return await withPhotoFiles(async () => {
      await staging.clear();
      return read({ folder, staging });
    });
  } catch (cause) {
    await discardStagedBackup(services);
    if (cause instanceof Refusal) throw cause;
    if (isStorageFull(cause)) throw new Refusal("This phone has no room for that backup.");
    throw new Refusal("That folder could not be read. If it is in the cloud, download it first.", {
      cause,
    });
  }
}

async function readSeal(source: Source): Promise<Seal | null> {
  const bytes = await readFile(source, SEAL_FILE);
  return bytes && readSealFile(bytes);
}

async function readFile({ folder, staging }: Source, name: string): Promise<Bytes | null> {
  await folder.stage([name]);
  const size = staging.sizeOf(name);
  if (size === null) return null;
  refuseIfTooLarge(size);
  return staging.take(name);
}

/** Leaves each photo that is whole in staging, unsealed, and returns their paths. */
async function stagePhotos(
  { folder, staging }: Source,
  { pathOf, unpack }: Packing,
  paths: string[],
  onStep?: OnStep,
): Promise<string[]> {
  await folder.stage(paths.map(pathOf), (progress) => onStep?.({ name: "copying", progress }));
  const whole = [];
  for (const [index, path] of paths.entries()) {
    onStep?.({ name: "checking", progress: { current: index + 1, total: paths.length } });
    const size = staging.sizeOf(pathOf(path));
    if (size === null || size > MAX_PHOTO_BYTES) continue;
    const bytes = await unpack(path, await staging.take(pathOf(path)));
    if (!bytes || !isWholeJpeg(bytes)) continue;
    await staging.put(path, bytes);
    whole.push(path);
  }
  return whole;
}
