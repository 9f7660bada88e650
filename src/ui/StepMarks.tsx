import type { ReactNode } from "react";
import { View } from "react-native";
import { radius } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";

/** Decoration: the title bar says which step it is. */
export function StepMarks({ reached, total }: { reached: number; total: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.marks}>
      {Array.from({ length: total }, (_, step) => (
        <View key={step} style={[styles.mark, step < reached && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  marks: { flexDirection: "row", gap: 6 },
  mark: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.line },
  reached: { backgroundColor: colors.action },
}));
