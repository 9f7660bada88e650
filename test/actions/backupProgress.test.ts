import { restoreBackup } from "@/actions/backup/restoreBackup";
import { saveBackup } from "@/actions/backup/saveBackup";
import { givenPerson } from "../support/builders";
import { checkFolder, exportCopy } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { createTestServices } from "../support/services";

test.each([
  [
    "saving",
    (services, onStep) => saveBackup(services, services.backupFolders.folder, null, onStep),
  ],
  ["checking", checkFolder],
  [
    "restoring",
    async (services, onStep) => restoreBackup(services, await checkFolder(services), onStep),
  ],
])("%s counts the photos from 1", async (name, work) => {
  const services = await createTestServices();
  await givenPhotos(services, await givenPerson(services), 2);
  await exportCopy(services);
  const steps = [];

  await work(services, (step) => steps.push(step));

  expect(steps.filter((step) => step.name === name).map(({ progress }) => progress)).toEqual([
    { current: 1, total: 2 },
    { current: 2, total: 2 },
  ]);
});
