import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { useColors } from "@/theme/themed";
import { type IconName, IconTile } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the control, since a switch alone is too small for a thumb. */
export function SwitchRow({ icon, title, detail, value, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        leading={<IconTile name={icon} />}
        title={title}
        detail={detail}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={{ false: colors.distant, true: colors.active }}
              thumbColor={colors.knob}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
