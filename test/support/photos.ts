import { addPhotos } from "@/actions/photos/addPhotos";

export const somePicked = (count) =>
  Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/${index}.heic`,
    takenAt: null,
  }));

export const givenPhotos = (services, ownerId, count, ownerType = "person") =>
  addPhotos(services, { ownerType, ownerId }, somePicked(count));
