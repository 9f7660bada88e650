import { createNodeServices } from "../../dev/standIns/nodeServices";

/** Returns a function that opens a fresh copy of the phone as it is now, with repeatable ids. */
export function snapshotOf(original) {
  const bytes = original.driver.exportBytes();
  return async () => {
    const copy = await createNodeServices(original.clock.now(), bytes);
    let ids = 0;
    copy.newId = () => `new-${(ids += 1)}`;
    for (const store of ["photos", "backupFolders"]) {
      for (const [path, file] of original[store].files) copy[store].files.set(path, file);
    }
    for (const { personId, dueAt, text } of original.reminders.pending())
      await copy.reminders.schedule(personId, dueAt, text);
    return copy;
  };
}

/** Every call to the database, the files and the scheduler. */
const STEPS = [
  ["runQuery", "runScript"],
  ["importImage", "list", "remove", "clearCaches", "discardCopies", "clear"],
  ["createFolder", "read", "write", "readBack", "stage", "take", "put", "moveToJournal"],
  ["permissionState", "schedule", "cancel", "listPending", "listDelivered"],
].flat();

/** Makes the step with this number fail. Returns a function that stops, and says how many ran. */
export function failStep(services, failingStep) {
  let steps = 0;
  let isArmed = true;

  function watch(service) {
    for (const name of STEPS.filter((step) => Object.hasOwn(Object(service), step))) {
      const call = service[name];
      service[name] = async (...args) => {
        if (isArmed && (steps += 1) === failingStep) throw new Error(`${name} failed`);
        // A backup's folder and its files have steps of their own.
        return watch(await call(...args));
      };
    }
    return service;
  }

  const { folder, staging } = services.backupFolders;
  [...Object.values(services), folder, staging].forEach(watch);
  return () => {
    isArmed = false;
    return steps;
  };
}
