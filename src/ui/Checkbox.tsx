import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  /** For a row that shows the label itself, as a control of its own. */
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function Checkbox({ label, hideLabel, checked, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
    >
      <Row style={useStyles().row}>
        <CheckMark checked={checked} />
        {!hideLabel && <Text numberOfLines={3}>{label}</Text>}
      </Row>
    </Touchable>
  );
}

export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.filled]}>
      {checked && <Icon name="checkmark" size={16} color="onAction" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.small },
  ring: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.caption,
    backgroundColor: colors.card,
  },
  filled: { backgroundColor: colors.active, borderColor: colors.active },
}));
