export const lightColors = {
  base: "#F7F3EF",
  washPeach: "#F6DFC8",
  washRose: "#F1D5D8",
  washLilac: "#DDD8EE",
  washSage: "#D3E3E0",

  text: "#241F2B",
  secondary: "#4F4859",
  caption: "#625B6C",
  danger: "#9A3B32",

  card: "rgba(255, 255, 255, 0.55)",
  cardEdge: "rgba(255, 255, 255, 0.85)",
  /** Opaque, for whatever floats above other content. */
  raised: "#FDFCFB",
  bar: "rgba(253, 252, 251, 0.94)",
  selected: "#FFFFFF",
  knob: "#FFFFFF",
  well: "rgba(36, 31, 43, 0.06)",
  line: "rgba(36, 31, 43, 0.12)",
  shadow: "rgba(60, 45, 85, 0.14)",

  action: "#2C2635",
  onAction: "#FAF7FC",

  active: "#2F7A5B",
  steady: "#3F6FA6",
  drifting: "#96600F",
  distant: "#7A7383",
  farewell: "#7357A8",

  // These fills are the same in both themes, under dark text.
  warmth1: "#8E9CCB",
  warmth2: "#B4C6E0",
  warmth3: "#D9CFC6",
  warmth4: "#F4BE8E",
  warmth5: "#EC8F78",
  avatar1: "#F6DFC8",
  avatar2: "#F1D5D8",
  avatar3: "#DDD8EE",
  avatar4: "#CFE3DC",
  avatar5: "#D3E0F0",
  onPastel: "#241F2B",

  // The slideshow is dark in both themes.
  theatre: "#000000",
  theatreButton: "rgba(255, 255, 255, 0.14)",
  onTheatre: "#FFFFFF",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  base: "#15131A",
  washPeach: "#33252A",
  washRose: "#33252A",
  washLilac: "#26223A",
  washSage: "#1A2C2C",

  text: "#F3EFF6",
  secondary: "#C9C2D2",
  caption: "#A9A2B4",
  danger: "#F0A097",

  card: "rgba(255, 255, 255, 0.06)",
  cardEdge: "rgba(255, 255, 255, 0.1)",
  raised: "#2A2633",
  bar: "rgba(38, 34, 47, 0.95)",
  selected: "#4A4556",
  well: "rgba(255, 255, 255, 0.08)",
  line: "rgba(255, 255, 255, 0.14)",
  shadow: "rgba(0, 0, 0, 0.4)",

  action: "#F3EFF6",
  onAction: "#1D1924",

  active: "#7CC9A5",
  steady: "#8FB6E8",
  drifting: "#E5B565",
  distant: "#A9A2B4",
  farewell: "#BBA4E8",
};
