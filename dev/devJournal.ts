import { replaceJournal } from "@/actions/backup/replaceJournal";
import { startNewJournal } from "@/actions/recovery/startNewJournal";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { finishWelcome } from "@/actions/settings/finishWelcome";
import { updateDeviceState } from "@/db/deviceState";
import { updateSettings } from "@/db/settings";
import type { PermissionState } from "@/services/reminderScheduler";
import type { Services } from "@/services/services";
import { addDays } from "date-fns/addDays";
import Storage from "expo-sqlite/kv-store";
import { Platform } from "react-native";
import { type JournalSize, seededJournal } from "./bench/seededJournal";
import { loadSample } from "./sample/loadSample";
import { findPicture } from "./sample/pictures";
import { createBrowserServices } from "./standIns/browserServices";
import { createMemoryScheduler, type MemoryScheduler } from "./standIns/memoryScheduler";

const KNOBS_KEY = "dev-knobs";

/** What the dev panel has set. It outlives a reload. */
export interface Knobs {
  daysAhead: number;
  notifications: PermissionState;
  allowsPhotos: boolean;
}

const DEFAULT_KNOBS: Knobs = { daysAhead: 0, notifications: "granted", allowsPhotos: true };

export interface DevJournal {
  services: Services & { reminders: MemoryScheduler };
  knobs: Readonly<Knobs>;
  turn: (changes: Partial<Knobs>) => Promise<void>;
  resetToFirstRun: () => Promise<void>;
  resetToSample: () => Promise<void>;
  resetToSeeded: (size: JournalSize) => Promise<void>;
  damage: () => Promise<void>;
}

export async function openDevJournal(): Promise<DevJournal> {
  const saved = await Storage.getItemAsync(KNOBS_KEY);
  const knobs = { ...DEFAULT_KNOBS, ...(JSON.parse(saved ?? "{}") as Partial<Knobs>) };
  const clock = { now: () => addDays(new Date(), knobs.daysAhead) };
  const host = await openHostServices();
  const services = {
    ...host,
    clock,
    reminders: createMemoryScheduler(clock),
    photoLibrary: {
      ...host.photoLibrary,
      requestAccess: async () => knobs.allowsPhotos && host.photoLibrary.requestAccess(),
    },
  };
  services.errors.onError(console.error);
  services.reminders.setPermission(knobs.notifications);

  async function turn(changes: Partial<Knobs>): Promise<void> {
    Object.assign(knobs, changes);
    services.reminders.setPermission(knobs.notifications);
    await Storage.setItemAsync(KNOBS_KEY, JSON.stringify(knobs));
  }

  async function resetToFirstRun(): Promise<void> {
    await turn(DEFAULT_KNOBS);
    await services.db.check().catch(() => startNewJournal(services));
    await deleteAllData(services);
    await services.db.write(async (tx) => {
      await updateSettings(tx, { lockEnabled: false, namesInNotifications: true });
      await updateDeviceState(tx, { welcomed: false });
    });
  }

  async function resetToSample(): Promise<void> {
    await resetToFirstRun();
    await loadSample(services, findPicture);
  }

  async function resetToSeeded(size: JournalSize): Promise<void> {
    await resetToFirstRun();
    await replaceJournal(services, seededJournal(size, clock.now()));
    await finishWelcome(services);
  }

  function damage(): Promise<void> {
    return services.db.read(async (tx) => {
      await tx.run("pragma writable_schema = on");
      await tx.run("update sqlite_schema set sql = 'damaged' where name = 'people'");
      await tx.run("pragma writable_schema = reset");
    });
  }

  if (saved === null) {
    await services.db.open();
    await resetToSample();
  }
  return { services, knobs, turn, resetToFirstRun, resetToSample, resetToSeeded, damage };
}

async function openHostServices(): Promise<Omit<Services, "clock" | "reminders">> {
  if (Platform.OS === "web") return createBrowserServices();
  // Imported late, because some of the phone's modules complain as soon as a browser loads them.
  const { createPhoneServices } = await import("@/platform/phoneServices");
  return createPhoneServices("dev-journal");
}
