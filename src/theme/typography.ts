import Ionicons from "@expo/vector-icons/Ionicons";
import { GolosText_400Regular } from "@expo-google-fonts/golos-text/400Regular";
import { GolosText_500Medium } from "@expo-google-fonts/golos-text/500Medium";
import { GolosText_600SemiBold } from "@expo-google-fonts/golos-text/600SemiBold";
import type { TextStyle } from "react-native";

// One family for each weight: given a `fontWeight`, Android falls back to the system font.
const regular = "GolosRegular";
const medium = "GolosMedium";
const semibold = "GolosSemibold";

export const fontFiles = {
  ...Ionicons.font,
  [regular]: GolosText_400Regular,
  [medium]: GolosText_500Medium,
  [semibold]: GolosText_600SemiBold,
};

export const typography = {
  figure: { fontFamily: semibold, fontSize: 44, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: semibold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  pageTitle: { fontFamily: semibold, fontSize: 25, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  rowTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  letter: { fontFamily: regular, fontSize: 17, lineHeight: 27 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  link: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: "uppercase",
  },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
