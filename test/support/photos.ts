import { addPhotos } from "@/actions/photos/addPhotos";
import { editPhoto } from "@/actions/photos/editPhoto";

export const somePicked = (count) =>
  Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/${index}.heic`,
    takenAt: null,
  }));

export const givenPhotos = (services, ownerId, count, ownerType = "person") =>
  addPhotos(services, { ownerType, ownerId }, somePicked(count));

export async function givenCaptionedPhotos(services, ownerId, captions, ownerType) {
  const ids = await givenPhotos(services, ownerId, captions.length, ownerType);
  for (const [index, id] of ids.entries())
    await editPhoto(services, id, { caption: captions[index], takenAt: "2019-07-14" });
}

export const loseFile = (services, photoId) =>
  services.photos.files.delete(`photos/${photoId}.jpg`);
