import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/metrics";
import { Text } from "@/ui/Text";

/** The only row of an empty timeline. */
export function NoContacts(): ReactNode {
  return (
    <Text color="secondary" style={styles.row}>
      Calls, messages and visits that you log will gather here.
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.gap },
});
