import { editPhoto } from "@/actions/photos/editPhoto";
import { importPhotos } from "@/actions/photos/importPhotos";
import { dayOf, dayToText } from "@/domain/days";
import type { FindPicture, PictureName, Story } from "./story";

/** The first of each person's is their cover. */
const PHOTOS: Record<string, [picture: PictureName, caption: string, daysAgo: number][]> = {
  Maya: [
    ["dusk", "The hill behind her old flat", 300],
    ["coast", "First warm day of the year", 250],
    ["night", "We missed the last train", 43],
  ],
  Dad: [
    ["coast", "The coast road", 180],
    ["dunes", "", 179],
  ],
  "Ravi Menon": [["dunes", "The team trip", 330]],
  "Grandma Rose": [
    ["garden", "The view from her kitchen", 200],
    ["dusk", "Our last summer evening", 140],
    ["coast", "Cork, where she grew up", 120],
  ],
  "Theo Lindqvist": [["night", "Working late again", 330]],
};

export async function addSamplePhotos(
  { back, personIds }: Story,
  findPicture: FindPicture,
): Promise<void> {
  for (const [name, ownerId] of personIds) {
    for (const [index, [picture, caption, daysAgo]] of (PHOTOS[name] ?? []).entries()) {
      const then = back(daysAgo);
      const takenAt = dayToText(dayOf(then.clock.now()));
      const [id = ""] = await importPhotos(
        then,
        { ownerType: "person", ownerId },
        [{ uri: await findPicture(picture), takenAt }],
        { asCover: index === 0 },
      );
      await editPhoto(then, id, { caption, takenAt });
    }
  }
}
