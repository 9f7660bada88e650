import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { WARMTHS } from "@/domain/contacts";
import { nearestWarmth } from "@/domain/reports/phrases";
import type { ColorName } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { useColors } from "@/theme/themed";

/** It is decoration: its figure stands beside it. `share` runs from 0 to 1. */
export function Bar({ share, color }: { share: number; color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.well }]}>
      <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

export function WarmthBar({ mean }: { mean: number }): ReactNode {
  return <Bar share={mean / WARMTHS.length} color={`warmth${nearestWarmth(mean)}`} />;
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.round },
});
