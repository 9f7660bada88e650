import type { ReactNode } from "react";
import { View } from "react-native";
import { RowCard } from "./Card";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import type { ChoiceProps } from "./options";
import { Touchable } from "./Touchable";

/** A card of options with one chosen, for options that need a line of explanation. */
export function ChoiceList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowCard>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              accessibilityHint={option.detail}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
            >
              <ListRow
                title={option.label}
                detail={option.detail}
                trailing={
                  <Icon
                    name={isChosen ? "radio-button-on" : "radio-button-off"}
                    size={22}
                    color={isChosen ? "text" : "caption"}
                  />
                }
              />
            </Touchable>
          );
        })}
      </RowCard>
    </View>
  );
}
