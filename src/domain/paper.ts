import type { Size } from "./photos";

/** A sheet and its margin, in points. */
export interface Paper extends Size {
  name: string;
  margin: number;
}

const A4: Paper = { name: "A4", width: 595, height: 842, margin: 64 };
const LETTER: Paper = { name: "US Letter", width: 612, height: 792, margin: 60 };

// As in the Unicode locale data.
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function paperFor(region: string | null): Paper {
  return region !== null && LETTER_REGIONS.includes(region) ? LETTER : A4;
}

/** The app's typeface, as `data:` addresses. */
export interface EmbeddedFonts {
  regular: string;
  semibold: string;
}
