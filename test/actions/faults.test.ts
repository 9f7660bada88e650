import { removePhoto } from "@/actions/photos/removePhoto";
import { addItems } from "@/actions/trackers/addItems";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { readDeviceState } from "@/db/deviceState";
import { givenPerson, launch } from "../support/builders";
import { archivesCases, givenArchiveCases } from "../support/faultCases/archives";
import { backupCases } from "../support/faultCases/backup";
import { contactsCases } from "../support/faultCases/contacts";
import { peopleCases } from "../support/faultCases/people";
import { photosCases } from "../support/faultCases/photos";
import { reportsCases } from "../support/faultCases/reports";
import { settingsCases } from "../support/faultCases/settings";
import { trackersCases } from "../support/faultCases/trackers";
import { failStep, snapshotOf } from "../support/faults";
import { backUp, dumpJournal, givenFullJournal } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { createTestServices, select } from "../support/services";

let the, openCopy;
beforeAll(async () => {
  const services = await createTestServices();
  the = await givenFullJournal(services);
  const [extraPhoto] = await givenPhotos(services, the.maya, 1);
  await backUp(services);
  // From here on the journal and its backup differ, in records and in files.
  await removePhoto(services, extraPhoto);
  the.longSilent = await givenPerson(services, { contactsAgo: [200] });
  [the.otherPhoto] = await givenPhotos(services, the.longSilent, 1);
  [[the.contact]] = await select(services, "select id from interactions order by sequence");
  [[the.note]] = await select(services, "select id from archive_notes");
  const [extraItem] = await addItems(services, the.tracker, "Extra");
  the.deletedItem = (await deleteItem(services, extraItem)).item;
  Object.assign(the, await givenArchiveCases(services, the));
  openCopy = snapshotOf(services);
});

const ACTIONS = {
  ...peopleCases,
  ...contactsCases,
  ...reportsCases,
  ...trackersCases,
  ...photosCases,
  ...archivesCases,
  ...settingsCases,
  ...backupCases,
};

/** What an action leaves in the database, and what the phone holds after the next launch. */
async function outcomeOf(action, failingStep) {
  const services = await openCopy();
  const stopCounting = failStep(services, failingStep);
  const [{ status }] = await Promise.allSettled([action(services, the)]);
  const steps = stopCounting();

  const { files: _files, ...records } = await dumpJournal(services, ["notification_id"]);
  await launch(services);
  const afterLaunch = {
    journal: await dumpJournal(services),
    pending: new Set(services.reminders.pending()),
  };
  services.driver.discard();
  return { steps, status, state: { records, afterLaunch } };
}

test.each(Object.entries(ACTIONS))(
  "whichever step of %s fails, it is done wholly or reported as not done",
  async (_name, action) => {
    const untouched = await outcomeOf(async () => {});
    const done = await outcomeOf(action);
    expect(done.status).toBe("fulfilled");

    for (let step = 1; step <= done.steps; step += 1) {
      const { status, state } = await outcomeOf(action, step);

      expect({ step, state }).toEqual({
        step,
        state: status === "fulfilled" ? done.state : untouched.state,
      });
    }
  },
);

test.each(Object.entries(ACTIONS))("%s changes what is stored", async (_name, action) => {
  const services = await openCopy();
  const stored = async () => [
    await dumpJournal(services),
    { ...(await services.db.read(readDeviceState)), changedSinceBackupAt: null },
    new Map(services.backupFolders.files),
  ];
  const before = await stored();

  await action(services, the);

  expect(await stored()).not.toEqual(before);
});

test("whichever step of a backup fails, stillnear.json exists only if it is reported as saved", async () => {
  const { steps } = await outcomeOf(backUp);

  for (let step = 1; step <= steps; step += 1) {
    const services = await openCopy();
    services.backupFolders.files.clear();
    failStep(services, step);

    const [{ status }] = await Promise.allSettled([backUp(services)]);

    expect(services.backupFolders.files.has("stillnear.json")).toBe(status === "fulfilled");
  }
});
