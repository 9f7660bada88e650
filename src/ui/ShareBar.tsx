import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { useColors } from "@/theme/themed";

/** A whole, split into its parts. It is decoration: the counts stand beside it in words. */
export function ShareBar({ shares }: { shares: { color: ColorName; count: number }[] }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {shares
        .filter(({ count }) => count > 0)
        .map(({ color, count }) => (
          <View
            key={color}
            style={[styles.share, { flex: count, backgroundColor: colors[color] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 3, height: 8 },
  share: { minWidth: 8, borderRadius: radius.round },
});
