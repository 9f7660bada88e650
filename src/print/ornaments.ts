import { lightColors as colors } from "@/theme/colors";
import { markup } from "./markup";

// Where each leaf leaves the stem, and its angle.
const LEAVES = [
  "translate(-0.9 -18) rotate(-52)",
  "translate(-1 -28) rotate(50)",
  "translate(-0.3 -41) rotate(-40) scale(0.92)",
  "translate(0.8 -51) rotate(52) scale(0.86)",
  "translate(3 -64) rotate(8) scale(0.9)",
].map(
  (place) => markup`<path transform="${place}" d="M0 0 C -8 -8 -7 -20 0 -29 C 7 -20 8 -8 0 0Z"/>`,
);

const sapling = markup`
  <path d="M0 0 C -2 -24 -1 -44 3 -66" fill="none" stroke="${colors.farewell}"
    stroke-width="1.4" stroke-linecap="round"/>
  ${LEAVES}`;

/** Opens each chapter. */
export const sprig = markup`
  <svg class="sprig" viewBox="-30 -94 60 96" aria-hidden="true" fill="${colors.farewell}">
    ${sapling}
  </svg>`;

/** The sapling on quiet hills, for a cover with no photo. */
export const hills = markup`
  <svg class="hills" viewBox="0 0 200 200" aria-hidden="true" fill="${colors.farewell}">
    <circle cx="100" cy="100" r="100" fill="${colors.washLilac}" opacity="0.6"/>
    <path d="M4 128 C 44 108 76 122 112 134 S 168 140 196 128 A100 100 0 0 1 4 128Z" opacity="0.14"/>
    <path d="M20 160 C 56 142 88 146 124 156 S 162 164 180 160 A100 100 0 0 1 20 160Z" opacity="0.2"/>
    <g transform="translate(100 153)">${sapling}</g>
  </svg>`;
