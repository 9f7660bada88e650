import { updateDeviceState } from "@/db/deviceState";
import { clearRecords } from "@/db/records";
import { resetSettings } from "@/db/settings";
import type { Services } from "@/services/services";
import { clearLeftovers } from "../clearLeftovers";
import { commit, scrubDatabase } from "../commit";
import { sweepPhotoFiles } from "../photos/photoFiles";

/** Once the records have gone it does not reject, but says whether any file would not follow. */
export async function deleteAllData(services: Services): Promise<"deleted" | "files-remain"> {
  const { crashQueue, errors, setAside } = services;
  await commit(services, async ({ tx }) => {
    await clearRecords(tx);
    await resetSettings(tx);
    await updateDeviceState(tx, {
      peopleOrder: "name",
      birthdayNoticesOffered: false,
      lastBackupAt: null,
      changedSinceBackupAt: null,
      backupPutOffAt: null,
      passphraseCheck: null,
    });
    await crashQueue.clear();
  });
  await scrubDatabase(services);
  await clearLeftovers(services);

  // A second sweep finds only the photos that the first could not remove.
  const removals = await Promise.allSettled([sweepPhotoFiles(services), setAside.clear()]);
  const failures = removals.filter((removal) => removal.status === "rejected");
  for (const { reason } of failures) errors.report(reason);
  return failures.length === 0 ? "deleted" : "files-remain";
}
