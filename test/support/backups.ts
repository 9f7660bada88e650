import { syncNotifications } from "@/actions/notifications/syncNotifications";
import { Cancelled } from "@/domain/backup/steps";
import { dumpJournal } from "./journal";
import { createTestServices } from "./services";

/** For `rewriteBackup`: changes a file as parsed JSON. */
export const edited = (edit) => (text) => {
  const json = JSON.parse(text);
  edit(json);
  return JSON.stringify(json);
};

/** An empty phone that can reach this one's backup. */
export async function newPhoneWithFolderOf({ backupFolders }) {
  const phone = await createTestServices();
  for (const [path, bytes] of backupFolders.files) phone.backupFolders.files.set(path, bytes);
  return phone;
}

/** Cancels long work at the step of this name, on its second photo if it has photos. */
export const cancellingAt = (name) => (step) => {
  if (step.name === name && step.progress?.current !== 1) throw new Cancelled();
};

/** The journal once its notifications are in line. A restore numbers rows afresh, in the same order. */
export async function dumpSettled(services) {
  await syncNotifications(services);
  return dumpJournal(services, ["sequence"]);
}
