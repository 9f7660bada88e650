import { StyleSheet } from "react-native";
import { space } from "@/theme/metrics";

/** For what scrolls directly beneath a title bar: it reaches up into the bar's fade. */
export const underTitle = StyleSheet.create({
  scroller: { marginTop: -space.gap },
  content: { paddingTop: space.gap },
});
