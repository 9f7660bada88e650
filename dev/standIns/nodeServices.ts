import { randomUUID } from "node:crypto";
import { openDatabase } from "@/db/database";
import type { Services } from "@/services/services";
import { InputDatePicker } from "./InputDatePicker";
import { createEmptyLibrary, createMemoryPhotoStore, type MemoryPhotoStore } from "./memoryPhotos";
import { createMemoryScheduler, type MemoryScheduler } from "./memoryScheduler";
import { readMigrations } from "./readMigrations";
import { type MemoryDriver, openMemoryDriver } from "./sqlJsDriver";
import { createStoppedClock, type StoppedClock } from "./stoppedClock";

export interface NodeServices extends Services {
  driver: MemoryDriver;
  clock: StoppedClock;
  reminders: MemoryScheduler;
  photos: MemoryPhotoStore;
}

/** An empty journal on real SQLite, with a stand-in for everything else. */
export async function createNodeServices(now: Date | string): Promise<NodeServices> {
  const driver = await openMemoryDriver();
  const clock = createStoppedClock(now);
  return {
    driver,
    db: await openDatabase(driver, readMigrations()),
    clock,
    newId: randomUUID,
    reminders: createMemoryScheduler(clock),
    photos: createMemoryPhotoStore(),
    photoLibrary: createEmptyLibrary(),
    device: { confirm: async () => true, openSettings: async () => {}, lightHaptic: () => {} },
    DatePicker: InputDatePicker,
  };
}
