import type { ReactNode } from "react";
import { Image, StyleSheet, useColorScheme } from "react-native";
import { useColors } from "@/theme/themed";
import darkWash from "@/theme/wash/dark.png";
import lightWash from "@/theme/wash/light.png";

/** The pastel ground behind every screen. A small stretched image costs Android no large bitmap. */
export function Wash(): ReactNode {
  return (
    <Image
      aria-hidden
      source={useColorScheme() === "dark" ? darkWash : lightWash}
      resizeMode="stretch"
      fadeDuration={0}
      style={[styles.wash, { backgroundColor: useColors().base }]}
    />
  );
}

const styles = StyleSheet.create({
  wash: { position: "absolute", width: "100%", height: "100%" },
});
