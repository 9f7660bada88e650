import { type StyleSheet, useColorScheme } from "react-native";
import { type Colors, darkColors, lightColors } from "./colors";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}

/** Builds a file's styles once for each theme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = build(lightColors);
  const dark = build(darkColors);
  return function useStyles() {
    return useColorScheme() === "dark" ? dark : light;
  };
}
