import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/theme/metrics";

interface Props extends ViewProps {
  gap?: keyof typeof space | "none";
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = "gap", grow, style, ...props }: Props): ReactNode {
  return (
    <View {...props} style={[gap !== "none" && { gap: space[gap] }, grow && styles.grow, style]} />
  );
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});
