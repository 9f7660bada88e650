import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/metrics";
import { Text } from "@/ui/Text";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

interface Props extends Omit<TouchableProps, "onPress"> {
  item: { id: string; text: string };
  isQuiet: boolean;
  lines?: number;
}

/** An item's text above whatever is said about it. A tap opens the item. */
export function ItemWords({ item, isQuiet, lines, children, ...props }: Props): ReactNode {
  return (
    <Touchable
      {...props}
      accessibilityHint="Opens the item"
      onPress={() => router.navigate(`/items/${item.id}`)}
      style={styles.words}
    >
      <Text color={isQuiet ? "secondary" : "text"} numberOfLines={lines}>
        {item.text}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2, paddingVertical: space.gap },
});
