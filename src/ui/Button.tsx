import type { ReactNode } from "react";
import type { ColorName } from "@/theme/colors";
import { radius, space, touchSize } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Emphasis = "primary" | "quiet" | "danger";

const labelColors: Record<Emphasis, ColorName> = {
  primary: "onAction",
  quiet: "text",
  danger: "danger",
};

interface Props {
  label: string;
  /** What a screen reader says, where the label alone would not tell two buttons apart. */
  spokenLabel?: string;
  onPress: () => unknown;
  emphasis?: Emphasis;
  icon?: IconName;
  disabled?: boolean;
  repeats?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  spokenLabel,
  emphasis = "primary",
  icon,
  grow,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const color = labelColors[emphasis];
  return (
    <Touchable
      {...props}
      aria-label={spokenLabel ?? label}
      style={[styles.button, styles[emphasis], grow && styles.grow]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="button" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

type TextButtonProps = Pick<Props, "label" | "spokenLabel" | "onPress" | "disabled"> & {
  color?: ColorName;
};

export function TextButton({
  label,
  spokenLabel,
  color = "secondary",
  ...props
}: TextButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={spokenLabel ?? label} style={useStyles().textButton}>
      <Text variant="link" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of several small offers in a row that wraps. */
export function PillButton({ label, onPress }: Pick<Props, "label" | "onPress">): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.button, styles.quiet, styles.pill]}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 48,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingHorizontal: space.card,
    paddingVertical: space.small,
    borderRadius: radius.card,
  },
  quiet: { backgroundColor: colors.well },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  primary: { backgroundColor: colors.action },
  grow: { flexGrow: 1 },
  pill: { minHeight: touchSize },
  textButton: { flexShrink: 1, maxWidth: "100%", alignItems: "center" },
}));
