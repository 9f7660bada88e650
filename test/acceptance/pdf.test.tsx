import { screen } from "@testing-library/react-native";
import { openApp, settle, tap } from "../support/app";
import { givenArchive } from "../support/archives";
import { givenKeepsake } from "../support/keepsakes";
import { givenPhotos, loseFile } from "../support/photos";
import { isKeptAwake } from "../support/photoScreens";
import { createTestServices } from "../support/services";

let services, archive;
beforeEach(async () => {
  services = await createTestServices();
  archive = await givenKeepsake(services);
});

const openChoices = (id = archive) => openApp(services, { url: `/archives/${id}/pdf` });
const save = () => tap("Choose where to save");

test("a part that is switched on goes into the PDF", async () => {
  await openChoices();
  await tap("Later notes", "switch");

  await save();

  expect(screen.getByRole("heading", { name: "PDF saved" })).toBeVisible();
  expect(services.printer.jobs[0].html).toContain("Your daffodils are up.");
});

test("parts that the archive lacks are not offered", async () => {
  await openChoices(await givenArchive(services, { letter: "Dear Tomas" }));

  expect(screen.getByRole("switch")).toHaveAccessibleName("The letter");
});

test("beyond 100 photos it says so", async () => {
  await givenPhotos(services, archive, 101, "archive");

  await openChoices();

  expect(screen.getByText(/^The first 100 of 101/)).toBeVisible();
});

test("a photo that had to be left out is mentioned", async () => {
  const [photo] = await givenPhotos(services, archive, 2, "archive");
  loseFile(services, photo);
  await openChoices();

  await save();

  expect(screen.getByText(/leaves out 1 photo that could not be read/)).toBeVisible();
});

test("cancelling the folder picker prints nothing", async () => {
  jest.spyOn(services.backupFolders, "pick").mockResolvedValue(null);
  await openChoices();

  await save();

  expect(services.printer.jobs).toEqual([]);
});

test("a failure keeps what was chosen", async () => {
  jest.spyOn(services.backupFolders.folder, "write").mockRejectedValue(new Error("Read-only"));
  await openChoices();
  await tap("Later notes", "switch");

  await save();

  expect(screen.getByRole("alert")).toHaveTextContent(/No PDF was saved/);
  expect(screen.getByRole("switch", { name: "Later notes" })).toBeChecked();
});

test("the screen stays awake until the PDF is made", async () => {
  let finish;
  services.printer.print = () => new Promise((resolve) => (finish = resolve));
  await openChoices();
  await save();
  expect(isKeptAwake(services)).toBe(true);

  finish(new Uint8Array(1));
  await settle();

  expect(isKeptAwake(services)).toBe(false);
});

test("once the photos are ready, it shows that it is still working", async () => {
  await givenPhotos(services, archive, 1, "archive");
  services.printer.print = () => new Promise(() => {});
  await openChoices();

  await save();

  expect(screen.getByLabelText("Setting the pages")).toBeVisible();
});

test("a launch sweeps what an interrupted job left", async () => {
  const clearCache = jest.spyOn(services.printer, "clearCache");

  await openApp(services);

  expect(clearCache).toHaveBeenCalledTimes(1);
});
