import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, touchSize } from "@/theme/metrics";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextBox } from "./TextField";

interface Props {
  label: string;
  value: string;
  autoFocus: boolean;
  onChangeText: (typed: string) => void;
}

export function SearchBox(props: Props): ReactNode {
  return (
    <View style={styles.frame}>
      <TextBox
        {...props}
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search-outline" size={18} color="caption" />
      </View>
      {props.value !== "" && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            label="Clear"
            look="bare"
            onPress={() => props.onChangeText("")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  input: { paddingHorizontal: touchSize },
  glass: { position: "absolute", start: space.card, pointerEvents: "none" },
  clear: { position: "absolute", end: 0 },
});
