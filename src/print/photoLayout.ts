import type { Paper } from "@/domain/paper";
import type { Size } from "@/domain/photos";

// iOS prints the same page about 7% larger than Android does, and it must still fit.
const SAFE_SHARE = 0.92;

/** The part of the sheet that can be filled on either system, in points. */
export function safeArea({ width, height, margin }: Paper): Size {
  return {
    width: Math.floor((width - 2 * margin) * SAFE_SHARE),
    height: Math.floor((height - 2 * margin) * SAFE_SHARE),
  };
}

/** The largest size at which a photo lies whole inside a box. */
export function fitInside({ width, height }: Size, box: Size): Size {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Keeps the order. Two upright neighbours share a row, and any other photo has its own. */
export function pairUpright<Picture extends Size>(photos: Picture[]): Picture[][] {
  const rows: Picture[][] = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    if (row?.length === 1 && [...row, photo].every(isUpright)) row.push(photo);
    else rows.push([photo]);
  }
  return rows;
}

function isUpright({ width, height }: Size): boolean {
  return height > width;
}
