import { randomUUID } from "node:crypto";
import { createDatabase } from "@/db/database";
import { createErrorReporter } from "@/services/errorReporter";
import type { Services } from "@/services/services";
import { InputDatePicker } from "./InputDatePicker";
import { createMemoryBackups, type MemoryBackups } from "./memoryBackups";
import { createMemoryCrashQueue } from "./memoryCrashQueue";
import { createEmptyLibrary, createMemoryPhotoStore, type MemoryPhotoStore } from "./memoryPhotos";
import { createMemoryPrinter, type MemoryPrinter } from "./memoryPrinter";
import { createMemoryScheduler, type MemoryScheduler } from "./memoryScheduler";
import { createMemorySetAside } from "./memorySetAside";
import { createNodeCipher } from "./nodeCipher";
import { createQuietDevice } from "./quietDevice";
import { readMigrations } from "./readMigrations";
import { type MemoryDriver, openMemoryDriver } from "./sqlJsDriver";
import { createStoppedClock, type StoppedClock } from "./stoppedClock";

export interface NodeServices extends Services {
  driver: MemoryDriver;
  clock: StoppedClock;
  reminders: MemoryScheduler;
  photos: MemoryPhotoStore;
  backupFolders: MemoryBackups;
  printer: MemoryPrinter;
}

/** A journal on real SQLite, empty or opened from its bytes, with a stand-in for everything else. */
export async function createNodeServices(
  now: Date | string,
  bytes?: Uint8Array,
): Promise<NodeServices> {
  const services = standInsAround(await openMemoryDriver(bytes), now);
  await services.db.open();
  return services;
}

/** The same, with the database not yet opened. */
export function standInsAround(driver: MemoryDriver, now: Date | string): NodeServices {
  const clock = createStoppedClock(now);
  const photos = createMemoryPhotoStore();
  const crashQueue = createMemoryCrashQueue();
  return {
    driver,
    db: createDatabase(driver, readMigrations()),
    clock,
    newId: randomUUID,
    reminders: createMemoryScheduler(clock),
    photos,
    photoLibrary: createEmptyLibrary(),
    backupFolders: createMemoryBackups(photos),
    setAside: createMemorySetAside(photos, async () => driver.replaceBytes()),
    cipher: createNodeCipher(),
    printer: createMemoryPrinter(photos),
    authenticator: { isAvailable: async () => true, authenticate: async () => true },
    crashQueue,
    errors: createErrorReporter(crashQueue),
    device: createQuietDevice(),
    DatePicker: InputDatePicker,
  };
}
