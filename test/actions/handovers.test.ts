import { pickFolder } from "@/actions/backup/pickFolder";
import { reachOut } from "@/actions/people/reachOut";
import { pickPhotos } from "@/actions/photos/pickPhotos";
import { checkFolder, exportCopy } from "../support/journal";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const cause = new Error("refused");
const refuse = () => Promise.reject(cause);
const runOutOfRoom = () => Promise.reject(new Error("No space left on device"));

test("a phone that cannot call says so", async () => {
  services.device.openUrl = refuse;

  await expect(reachOut(services, "call", "555 0100")).rejects.toMatchObject({
    message: "The call was not started.",
    cause,
  });
});

test("a photo picker that fails suggests downloading the photo", async () => {
  services.photoLibrary.pick = refuse;

  await expect(pickPhotos(services, "one")).rejects.toMatchObject({
    message: expect.stringContaining("download it first"),
    cause,
  });
});

test("a folder picker that fails suggests another folder", async () => {
  services.backupFolders.pick = refuse;

  await expect(pickFolder(services)).rejects.toMatchObject({
    message: "That folder could not be opened. Try another.",
    cause,
  });
});

test.each([
  ["that folder has no room for it", runOutOfRoom],
  ["something could not be read or written", refuse],
])("a folder that takes no copy says that %s", async (reason, failure) => {
  services.backupFolders.folder.createFolder = failure;

  await expect(exportCopy(services)).rejects.toThrow(`No readable copy was saved: ${reason}.`);
});

test.each([
  ["This phone has no room for that backup.", runOutOfRoom],
  ["That folder could not be read.", refuse],
  ["That folder holds no whole backup.", async () => {}],
])("a folder that gives no backup says “%s”", async (reason, stage) => {
  services.backupFolders.folder.stage = stage;

  await expect(checkFolder(services)).rejects.toThrow(reason);
});
