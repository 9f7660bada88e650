import { editPhoto } from "@/actions/photos/editPhoto";
import { orderPhotos } from "@/actions/photos/orderPhotos";
import { EVERY_PART, givenKeepsake, printArchive } from "../support/keepsakes";
import { givenPhotos, loseFile } from "../support/photos";
import { createTestServices } from "../support/services";

let services, archive;
beforeEach(async () => {
  services = await createTestServices();
  archive = await givenKeepsake(services);
});

async function pageOf(choice, id = archive) {
  await printArchive(services, id, choice);
  return services.printer.jobs.at(-1).html;
}

const photosIn = (page) => [...page.matchAll(/photos\/([\w-]+)\.jpg/g)].map(([, id]) => id);
const addPhotos = (count) => givenPhotos(services, archive, count, "archive");

test("the PDF goes into the picked folder, under its title and the time", async () => {
  const write = jest.spyOn(services.backupFolders.folder, "write");

  await printArchive(services, archive);

  const [[name, bytes]] = write.mock.calls;
  expect(name).toBe("The long way home 2027-03-10 12-00-00.pdf");
  expect(Buffer.from(bytes).toString()).toBe("%PDF-");
});

describe.each([
  ["letter", "the shed door sticks", true],
  ["story", "Born in Whitby", true],
  ["story", "a whole bag of chips", true],
  ["done", "Thank you for the bike", false],
  ["unfinished", "I am sorry about 2014", false],
  ["notes", "Your daffodils are up", false],
])("the part %s, with “%s”,", (part, text, isInByDefault) => {
  test(`is in by default: ${isInByDefault}`, async () => {
    expect((await pageOf({})).includes(text)).toBe(isInByDefault);
  });

  test.each([true, false])("is in when chosen: %s", async (isChosen) => {
    expect((await pageOf({ ...EVERY_PART, [part]: isChosen })).includes(text)).toBe(isChosen);
  });
});

test("an item's private note is never in", async () => {
  expect(await pageOf(EVERY_PART)).not.toMatch(/Do not cry first|He was not/);
});

test("an item says how it was closed", async () => {
  expect(await pageOf(EVERY_PART)).toContain("Said in my letter · March 9, 2027");
});

test("open items stand under a heading that does not address the reader", async () => {
  expect(await pageOf(EVERY_PART)).toContain("What stayed unfinished");
});

test("the items start a chapter of their own, after the story", async () => {
  const chapters = (await pageOf(EVERY_PART)).split("<section");

  expect(chapters.find((one) => one.includes("Born in Whitby"))).not.toContain("What was said");
});

test("nothing of another archive is in", async () => {
  await givenKeepsake(services, { ending: " elsewhere" });

  expect(await pageOf(EVERY_PART)).not.toContain("elsewhere");
});

test("every text of the user's stays text", async () => {
  const ending = '"></title><script>';
  const marked = await givenKeepsake(services, { ending });
  const [photo] = await givenPhotos(services, marked, 1, "archive");
  await editPhoto(services, photo, { caption: ending, takenAt: null });

  const page = await pageOf(EVERY_PART, marked);

  expect(page).not.toContain("<script");
  expect(page).toContain("&#34;&#62;&#60;/title&#62;&#60;script&#62;");
});

test.each([
  ["US", 612],
  ["DE", 595],
  [null, 595],
])("the region %s gets paper %i points wide", async (region, width) => {
  services.printer.region = () => region;

  await printArchive(services, archive);

  expect(services.printer.jobs[0].paper.width).toBe(width);
});

describe("photos", () => {
  test("follow the archive's order", async () => {
    const [first, second] = await addPhotos(2);
    await orderPhotos(services, archive, [second, first]);

    expect(photosIn(await pageOf({ cover: false }))).toEqual([second, first]);
  });

  test("can be left out while the cover keeps its own", async () => {
    const [cover] = await addPhotos(2);

    expect(photosIn(await pageOf({ photos: false }))).toEqual([cover]);
  });

  test("stop at the first 100", async () => {
    const photos = await addPhotos(101);

    expect(photosIn(await pageOf({ cover: false }))).toEqual(photos.slice(0, 100));
  });

  test("are made smaller when 100 detailed ones would not fit Android's web view", async () => {
    await addPhotos(100);
    services.printer.embedPhoto = async (_path, edge) => "x".repeat(edge ** 2 / 4);

    expect(Buffer.from(await pageOf({})).toString("base64").length).toBeLessThan(20 * 2 ** 20);
  });

  test("keep 1024 pixels while there is room", async () => {
    const [photo] = await addPhotos(1);

    expect(await pageOf({ cover: false })).toContain(`${photo}.jpg@1024`);
  });

  test("that are missing or damaged are left out and counted", async () => {
    const [missing, , whole] = await addPhotos(3);
    loseFile(services, missing);
    jest.spyOn(services.printer, "embedPhoto").mockRejectedValueOnce(new Error("Cannot decode"));

    const { unreadable } = await printArchive(services, archive, { cover: false });

    expect([unreadable, photosIn(services.printer.jobs[0].html)]).toEqual([2, [whole]]);
  });

  test.each([true, false])("count a missing cover once, with the others in: %s", async (photos) => {
    const [cover] = await addPhotos(2);
    loseFile(services, cover);

    expect(await printArchive(services, archive, { photos })).toMatchObject({ unreadable: 1 });
  });

  test("are not called unreadable when the phone is full", async () => {
    await addPhotos(1);
    jest.spyOn(services.printer, "embedPhoto").mockRejectedValue(new Error("No space left"));

    await expect(printArchive(services, archive)).rejects.toThrow("No space left");
  });
});

test.each([
  ["No space left on device", "that folder has no room for it"],
  ["Permission denied", "that folder could not be written to"],
])("a folder that fails with “%s” is explained", async (failure, explanation) => {
  jest.spyOn(services.backupFolders.folder, "write").mockRejectedValue(new Error(failure));

  await expect(printArchive(services, archive)).rejects.toThrow(explanation);
});

test("an archive that is gone is refused", async () => {
  await expect(printArchive(services, "gone")).rejects.toThrow("no longer in your journal");
});
