import type { ReactNode } from "react";
import { radius, space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  spokenLabel?: string | undefined;
  role?: "button" | "radio" | "checkbox";
  isChosen?: boolean;
  /** Follows the label. */
  icon?: IconName;
  onPress: () => unknown;
}

/** One of several choices in a row that wraps. It is dark once chosen. */
export function ChoicePill({
  label,
  spokenLabel,
  role = "button",
  isChosen = false,
  icon,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isChosen ? "onAction" : "secondary";
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === "button" ? undefined : isChosen}
      onPress={onPress}
      style={[styles.pill, isChosen && styles.chosen]}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    paddingHorizontal: 14,
    paddingVertical: space.small,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  chosen: { backgroundColor: colors.action },
}));
