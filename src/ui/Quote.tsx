import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/theme/colors";
import { space } from "@/theme/metrics";
import { useColors } from "@/theme/themed";
import { Column } from "./Layout";
import { Text } from "./Text";

interface Props {
  words: string;
  /** Whose they are about, and when. */
  source: string;
  color?: ColorName;
  lines?: number | undefined;
}

/** The user's own words, beside a coloured line. */
export function Quote({ words, source, color = "warmth5", lines }: Props): ReactNode {
  return (
    <Column gap="none" style={[styles.quote, { borderColor: useColors()[color] }]}>
      <Text variant="letter" numberOfLines={lines}>
        {words}
      </Text>
      <Text variant="caption">{source}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { borderStartWidth: 3, paddingStart: space.gap },
});
