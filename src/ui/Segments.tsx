import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import type { ChoiceProps } from "./options";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A row of pills with one chosen. It wraps when they do not fit. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? "text" : "secondary";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.grow}
          >
            <View
              style={[
                styles.pill,
                option.detail !== undefined && styles.twoLines,
                isChosen && styles.chosen,
              ]}
            >
              <Text variant="label" color={color}>
                {option.label}
              </Text>
              {option.detail !== undefined && (
                <Text variant="tab" color={color}>
                  {option.detail}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: space.tiny,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  grow: { flexGrow: 1, maxWidth: "100%" },
  pill: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: space.tiny,
    paddingHorizontal: 10,
    paddingVertical: space.tiny,
    borderRadius: radius.card - space.tiny,
  },
  twoLines: { paddingHorizontal: space.tiny, paddingVertical: 6 },
  chosen: { backgroundColor: colors.selected },
}));
