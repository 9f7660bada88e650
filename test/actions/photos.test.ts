import { deletePerson } from "@/actions/people/deletePerson";
import { editPhoto } from "@/actions/photos/editPhoto";
import { orderPhotos } from "@/actions/photos/orderPhotos";
import { replacePersonCover } from "@/actions/photos/replacePersonCover";
import { listPhotos } from "@/db/photos";
import { givenArchive } from "../support/archives";
import { givenPerson, profileOf } from "../support/builders";
import { backUp, restore } from "../support/journal";
import { givenPhotos, somePicked } from "../support/photos";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const photosOf = (owner) => services.db.read((tx) => listPhotos(tx, owner));
const idsOf = async (owner) => (await photosOf(owner)).map(({ id }) => id);

describe("adding photos to someone who was deleted meanwhile", () => {
  let maya;
  beforeEach(async () => {
    maya = await givenPerson(services);
    await deletePerson(services, maya);
  });

  test("says so, and does not blame the photos", async () => {
    await expect(givenPhotos(services, maya, 3)).rejects.toThrow("This person is no longer");
  });

  test("leaves only other people's files", async () => {
    const [other] = await givenPhotos(services, await givenPerson(services), 1);

    await Promise.allSettled([givenPhotos(services, maya, 3)]);

    expect(await services.photos.list()).toEqual([`photos/${other}.jpg`]);
  });
});

describe("a caption and a date", () => {
  const BEACH = { caption: "The beach", takenAt: "2019-07-14" };
  const NONE = { caption: "", takenAt: null };
  let maya, hers, archive, copy;
  beforeEach(async () => {
    maya = await givenPerson(services);
    const photoIds = await givenPhotos(services, maya, 2);
    archive = await givenArchive(services, { personId: maya, photoIds });
    [hers] = photoIds;
    [copy] = await idsOf(archive);
  });

  test("on a person's photo reach the archive's copy of it, and no other", async () => {
    await editPhoto(services, hers, BEACH);

    expect(await photosOf(archive)).toMatchObject([BEACH, NONE]);
  });

  test.each([{ caption: "Our last summer" }, { takenAt: "2001-01-01" }])(
    "leave the copy its own %j",
    async (own) => {
      await editPhoto(services, copy, { ...NONE, ...own });

      await editPhoto(services, hers, BEACH);

      expect(await photosOf(archive)).toMatchObject([{ ...BEACH, ...own }, NONE]);
    },
  );

  test("on an archive's copy stay in that archive", async () => {
    const second = await givenArchive(services, { personId: maya, photoIds: [hers] });

    await editPhoto(services, copy, BEACH);

    expect([(await photosOf(maya))[0], (await photosOf(second))[0]]).toMatchObject([NONE, NONE]);
  });

  test("on a photo that is gone are refused", async () => {
    await expect(editPhoto(services, "gone", BEACH)).rejects.toThrow("no longer in your journal");
  });
});

describe("an archive's photos, put in order,", () => {
  let archive, a, b, c;
  beforeEach(async () => {
    archive = await givenArchive(services);
    [a, b, c] = await givenPhotos(services, archive, 3, "archive");
    await orderPhotos(services, archive, [c, a, b]);
  });

  test("are listed so", async () => {
    expect(await idsOf(archive)).toEqual([c, a, b]);
  });

  test("are followed by one added later", async () => {
    const [later] = await givenPhotos(services, archive, 1, "archive");

    expect(await idsOf(archive)).toEqual([c, a, b, later]);
  });

  test("stay so when another archive is put in order", async () => {
    await orderPhotos(services, await givenArchive(services), [b, a, c]);

    expect(await idsOf(archive)).toEqual([c, a, b]);
  });

  test("come back so from a backup", async () => {
    await backUp(services);
    await orderPhotos(services, archive, [a, b, c]);

    await restore(services);

    expect(await idsOf(archive)).toEqual([c, a, b]);
  });
});

test.each([
  ["cannot be decoded", "Saved 2 of 3 photos. 1 could not be read or stored."],
  ["No space left on device", "Saved 0 of 3 photos. Your phone’s storage is full."],
])("when the first of three fails with “%s”, the user hears “%s”", async (failure, message) => {
  jest.spyOn(services.photos, "importImage").mockRejectedValueOnce(new Error(failure));

  await expect(givenPhotos(services, await givenPerson(services), 3)).rejects.toThrow(message);
});

test("the picker's copies, which have their location, go once they are imported", async () => {
  const discardCopies = jest.spyOn(services.photoLibrary, "discardCopies");

  await givenPhotos(services, await givenPerson(services), 2);

  expect(discardCopies).toHaveBeenCalledWith(somePicked(2));
});

describe("a picked cover", () => {
  let maya;
  beforeEach(async () => {
    maya = await givenPerson(services);
    await replacePersonCover(services, maya, somePicked(1)[0]);
  });

  test("is one of their photos", async () => {
    const { coverPhotoId } = await profileOf(services, maya);

    expect(await idsOf(maya)).toEqual([coverPhotoId]);
  });

  test("stays among their photos when it is no longer the cover", async () => {
    await replacePersonCover(services, maya, null);

    expect(await profileOf(services, maya)).toMatchObject({ coverPhotoId: null });
    expect(await idsOf(maya)).toHaveLength(1);
  });
});
