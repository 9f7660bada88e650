import { lightFormat } from "date-fns/lightFormat";
import { updateDeviceState } from "@/db/deviceState";
import { updateSettings } from "@/db/settings";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { withPhotoFiles } from "../photos/photoFiles";

export interface NewJournal {
  lockEnabled: boolean;
}

/**
 * Sets a damaged journal aside with its photos, and opens an empty one. Whether the old one was
 * locked can no longer be read, so the new one is, if the phone has a passcode.
 */
export async function startNewJournal(services: Services): Promise<NewJournal> {
  const { authenticator, clock, crashQueue, db, setAside } = services;
  const lockEnabled = await authenticator.isAvailable();
  await withPhotoFiles(async () => {
    await db.close(() => setAside.moveJournal(lightFormat(clock.now(), "yyyy-MM-dd-HHmmss")));
    await db.open();
  });
  await commit(services, async ({ tx }) => {
    await updateSettings(tx, { lockEnabled, namesInNotifications: !lockEnabled });
    await updateDeviceState(tx, { welcomed: true, changedSinceBackupAt: null });
    await crashQueue.clear();
  });
  return { lockEnabled };
}
