import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { warmthLabels, WARMTHS } from "@/domain/contacts";
import { radius } from "@/theme/metrics";
import { useColors } from "@/theme/themed";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

// The scale reads only on one line.
const LABEL_GROWTH = 1.4;

/** It is decoration to a screen reader: each picture says its warmths in words. */
export function WarmthLegend(): ReactNode {
  const colors = useColors();
  return (
    <Row gap="tiny" wrap aria-hidden style={styles.legend}>
      <Text variant="caption" maxFontSizeMultiplier={LABEL_GROWTH}>
        {warmthLabels[1]}
      </Text>
      {WARMTHS.map((warmth) => (
        <View key={warmth} style={[styles.dot, { backgroundColor: colors[`warmth${warmth}`] }]} />
      ))}
      <Text variant="caption" maxFontSizeMultiplier={LABEL_GROWTH}>
        {warmthLabels[5]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: "center" },
  dot: { width: 12, height: 12, marginHorizontal: 1, borderRadius: radius.round },
});
