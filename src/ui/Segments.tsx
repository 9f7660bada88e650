import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { radius, space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import type { ChoiceProps } from "./options";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A row of pills with one chosen. It scrolls sideways when they do not fit. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const isNearEnd = options.slice(-2).some((option) => option.value === value);

  // The choice can be made from another screen, and must not stay out of sight.
  useEffect(() => {
    if (isNearEnd) scroller.current?.scrollToEnd();
  }, [isNearEnd]);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pills}
      >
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
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.card, backgroundColor: colors.well, overflow: "hidden" },
  pills: { flexGrow: 1, paddingHorizontal: space.tiny },
  grow: { flexGrow: 1 },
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
