import { chooseCover } from "@/actions/photos/chooseCover";
import { editPhoto } from "@/actions/photos/editPhoto";
import { removePhoto } from "@/actions/photos/removePhoto";
import { replacePersonCover } from "@/actions/photos/replacePersonCover";
import { givenPhotos, somePicked } from "../photos";

export const photosCases = {
  addPhotos: (on, the) => givenPhotos(on, the.maya, 1),
  editPhoto: (on, the) => editPhoto(on, the.photo, { caption: "New", takenAt: null }),
  chooseCover: (on, the) => chooseCover(on, the.otherPhoto),
  replacePersonCover: (on, the) => replacePersonCover(on, the.maya, somePicked(1)[0]),
  removePhoto: (on, the) => removePhoto(on, the.photo),
};
