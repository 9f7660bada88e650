import { chooseMoment } from "@/actions/archives/archiveMoments";
import { finishArchive } from "@/actions/archives/finishArchive";
import { includePhotos } from "@/actions/archives/includePhotos";
import { leaveOutPhoto } from "@/actions/archives/leaveOutPhoto";
import { deletePerson } from "@/actions/people/deletePerson";
import { chooseCover } from "@/actions/photos/chooseCover";
import { editPhoto } from "@/actions/photos/editPhoto";
import { removePhoto } from "@/actions/photos/removePhoto";
import {
  archiveOf,
  fileOf,
  filesOf,
  givenDraft,
  givenNote,
  momentTextsOf,
  someWords,
} from "../support/archives";
import { givenPerson } from "../support/builders";
import { givenPhotos } from "../support/photos";
import { createTestServices, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, tomas, photos, chips, scan, draft;
beforeEach(async () => {
  services = await createTestServices();
  const maya = await givenPerson(services);
  await givenPhotos(services, maya, 1);
  await givenNote(services, maya, "Not about Tomas");

  tomas = await givenPerson(services, { name: "Tomas" });
  photos = await givenPhotos(services, tomas, 2);
  chips = await givenNote(services, tomas, "A whole bag of chips", { daysAgo: 40 });
  scan = await givenNote(services, tomas, "The scan was bad", { warmth: 4 });
  draft = await givenDraft(services, tomas);
});

const finish = (words) => finishArchive(services, draft, someWords(words));

describe("finishing", () => {
  test("takes all of the person's photos, one added during the draft too", async () => {
    const added = await givenPhotos(services, tomas, 1);

    await finish();

    expect(await filesOf(services, draft)).toEqual([...photos, ...added].map(fileOf));
  });

  test("takes their cover", async () => {
    await chooseCover(services, photos[1]);

    await finish();

    expect((await archiveOf(services, draft)).cover.fileUri).toBe(fileOf(photos[1]));
  });

  test("keeps a cover that was chosen in the draft", async () => {
    await chooseCover(services, photos[0]);
    const [, copy] = await includePhotos(services, draft, tomas, photos);
    await chooseCover(services, copy.id);

    await finish();

    expect((await archiveOf(services, draft)).cover.id).toBe(copy.id);
  });

  test("takes a caption that was written during the draft", async () => {
    await includePhotos(services, draft, tomas, [photos[0]]);
    await editPhoto(services, photos[0], { caption: "Whitby", takenAt: null });
    await editPhoto(services, photos[1], { caption: "Leeds", takenAt: null });

    await finish();

    const captions = await select(services, "select caption from photos where owner_id = ?", draft);
    expect(captions.flat()).toEqual(["Whitby", "Leeds"]);
  });

  test("leaves out a photo that was unticked, which the person keeps", async () => {
    await leaveOutPhoto(services, draft, photos[0]);

    await finish();

    expect(await filesOf(services, draft)).toEqual([fileOf(photos[1])]);
    expect(await filesOf(services, tomas)).toEqual(photos.map(fileOf));
  });

  test("does not bring back a photo that was removed from the draft", async () => {
    const [copy] = await includePhotos(services, draft, tomas, photos);
    await removePhoto(services, copy.id);

    await finish();

    expect(await filesOf(services, draft)).toEqual([fileOf(photos[1])]);
  });

  test("takes the notes of close contacts only", async () => {
    await finish();

    expect(await momentTextsOf(services, draft)).toEqual(["A whole bag of chips"]);
  });

  test("takes the latest 20 of them", async () => {
    for (let daysAgo = 1; daysAgo <= 20; daysAgo += 1) {
      await givenNote(services, tomas, "Lately", { daysAgo });
    }

    await finish();

    expect(await momentTextsOf(services, draft)).toEqual(Array(20).fill("Lately"));
  });

  test("follows the user's ticks on the notes", async () => {
    await chooseMoment(services, draft, chips, false);
    await chooseMoment(services, draft, scan, true);

    await finish();

    expect(await momentTextsOf(services, draft)).toEqual(["The scan was bad"]);
  });

  test("takes a note once when it was unticked and ticked again", async () => {
    await chooseMoment(services, draft, chips, false);
    await chooseMoment(services, draft, chips, true);

    await finish();

    expect(await momentTextsOf(services, draft)).toEqual(["A whole bag of chips"]);
  });

  test("takes only what was chosen for someone who had to leave", async () => {
    await includePhotos(services, draft, tomas, [photos[1]]);

    await finish({ reason: "had-to-leave" });

    expect(await filesOf(services, draft)).toEqual([fileOf(photos[1])]);
    expect(await momentTextsOf(services, draft)).toEqual([]);
  });
});

describe("a draft that is finished after its person was deleted", () => {
  beforeEach(async () => {
    await givenTracker(services, { personId: tomas, items: ["Thank you"] });
    await deletePerson(services, tomas);
    await finish();
  });

  test("has their trackers and time together", async () => {
    expect(await archiveOf(services, draft)).toMatchObject({
      trackerSnapshot: [{ items: [{ text: "Thank you" }] }],
      timeTogether: { kinds: [{ kind: "call", count: 2 }] },
    });
  });

  test("has their photos, with the files", async () => {
    const files = await filesOf(services, draft);

    expect(files.filter((file) => services.photos.exists(file))).toEqual(photos.map(fileOf));
  });

  test("has their moments", async () => {
    expect(await momentTextsOf(services, draft)).toEqual(["A whole bag of chips"]);
  });
});

test("a photo that was chosen and then left out is the only one missing", async () => {
  await includePhotos(services, draft, tomas, photos);

  await leaveOutPhoto(services, draft, photos[1]);

  expect(await filesOf(services, draft)).toEqual([fileOf(photos[0])]);
});
