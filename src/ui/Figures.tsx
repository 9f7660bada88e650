import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

/** A few numbers side by side, each with what it counts beneath. */
export function Figures({ figures }: { figures: { value: string; label: string }[] }): ReactNode {
  return (
    <Row wrap>
      {figures.map(({ value, label }) => (
        <Column key={label} gap="none" accessible style={styles.figure}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption">{label}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: "100%" },
});
