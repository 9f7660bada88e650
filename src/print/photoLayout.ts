import type { Paper } from "@/domain/paper";
import type { Size } from "@/domain/photos";
import { countCharacters } from "@/domain/text";

// iOS prints the same page about 7% larger than Android does, and it must still fit.
const SAFE_SHARE = 0.92;
// About two lines under half a row.
const SHORT_CAPTION = 80;

/** The part of the sheet that can be filled on either system, in points. */
export function safeArea({ width, height, margin }: Paper): Size {
  return {
    width: Math.floor((width - 2 * margin) * SAFE_SHARE),
    height: Math.floor((height - 2 * margin) * SAFE_SHARE),
  };
}

type Captioned = Size & { caption: string };

/**
 * Pages of rows of photos, in their order. A page has two rows, and two upright neighbours share
 * one. The first row has the heading for company, and a photo with a story has a page to itself.
 */
export function inPages<Picture extends Captioned>(photos: Picture[]): Picture[][][] {
  const [opening, ...rows] = inPairs(photos, (photo) => isUpright(photo) && !hasStory(photo));
  return opening ? [[opening], ...inPairs(rows, (row) => !row.some(hasStory))] : [];
}

/** Two neighbours that can both share do so, and any other stays alone. */
function inPairs<One>(all: One[], canShare: (one: One) => boolean): One[][] {
  const groups: One[][] = [];
  for (const one of all) {
    const last = groups.at(-1);
    if (last?.length === 1 && [...last, one].every(canShare)) last.push(one);
    else groups.push([one]);
  }
  return groups;
}

function isUpright({ width, height }: Size): boolean {
  return height > width;
}

function hasStory({ caption }: Captioned): boolean {
  return countCharacters(caption) > SHORT_CAPTION;
}
