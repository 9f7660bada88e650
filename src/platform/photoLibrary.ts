import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { type PickedPhoto, readExifDate } from "@/domain/photos";
import type { PhotoLibrary } from "@/services/photoLibrary";
import { deleteIfPresent } from "./deleteIfPresent";

export const phonePhotoLibrary: PhotoLibrary = {
  // Limited access is reported as granted.
  requestAccess: async () => (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,

  async pick(howMany) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: howMany === "several",
      orderedSelection: true,
      exif: true,
      // Any lower quality would have the picker decode each photo at full size.
      quality: 1,
    });
    return photosOf(assets);
  },

  async discardCopies(picked) {
    const copies = picked.filter(({ uri }) => uri.startsWith(Paths.cache.uri));
    for (const { uri } of copies) deleteIfPresent(new File(uri));
  },
};

function photosOf(assets: ImagePicker.ImagePickerAsset[] | null): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    takenAt: readExifDate(exif?.DateTimeOriginal),
  }));
}
