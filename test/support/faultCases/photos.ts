import { chooseCover } from "@/actions/photos/chooseCover";
import { editPhoto } from "@/actions/photos/editPhoto";
import { orderPhotos } from "@/actions/photos/orderPhotos";
import { removePhoto } from "@/actions/photos/removePhoto";
import { replacePersonCover } from "@/actions/photos/replacePersonCover";
import { listPhotos } from "@/db/photos";
import { givenPhotos, somePicked } from "../photos";

export const photosCases = {
  addPhotos: (on, the) => givenPhotos(on, the.maya, 1),
  editPhoto: (on, the) => editPhoto(on, the.photo, { caption: "New", takenAt: null }),
  chooseCover: (on, the) => chooseCover(on, the.otherPhoto),
  replacePersonCover: (on, the) => replacePersonCover(on, the.maya, somePicked(1)[0]),
  async orderPhotos(on, the) {
    const photos = await on.db.read((tx) => listPhotos(tx, the.archive));
    await orderPhotos(on, the.archive, photos.map(({ id }) => id).reverse());
  },
  removePhoto: (on, the) => removePhoto(on, the.photo),
};
