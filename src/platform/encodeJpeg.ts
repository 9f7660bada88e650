import {
  ImageManipulator,
  type ImageRef,
  type ImageResult,
  SaveFormat,
} from "expo-image-manipulator";
import { MAX_PHOTO_EDGE } from "@/domain/photos";

const QUALITY = 0.85;

/** Writes a copy into the cache. Encoding it afresh turns it upright and drops its location. */
export async function encodeJpeg(
  sourceUri: string,
  { maxEdge = MAX_PHOTO_EDGE, quality = QUALITY } = {},
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let whole: ImageRef | undefined;
  let shrunk: ImageRef | undefined;
  try {
    // The picker's width and height can be 0 or swapped, so the size comes from the image itself.
    whole = await context.renderAsync();
    if (Math.max(whole.width, whole.height) > maxEdge) {
      const longEdge = whole.width >= whole.height ? "width" : "height";
      shrunk = await context.resize({ [longEdge]: maxEdge }).renderAsync();
    }
    return await (shrunk ?? whole).saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    // A 48-megapixel photo takes about 195 MB until it is released.
    shrunk?.release();
    whole?.release();
    context.release();
  }
}
