import type { ReactNode } from "react";
import type { ColorName } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Look = "card" | "bare" | "primary" | "raised" | "theatre";

const iconColors: Record<Look, ColorName> = {
  card: "text",
  bare: "secondary",
  primary: "onAction",
  raised: "text",
  theatre: "onTheatre",
};

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  look?: Look;
  disabled?: boolean;
  repeats?: boolean;
}

export function IconButton({ icon, label, look = "card", ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.circle, styles[look]]}>
      <Icon name={icon} color={iconColors[look]} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: { alignItems: "center", borderRadius: radius.round },
  card: { backgroundColor: colors.card, borderColor: colors.cardEdge, borderWidth: 1 },
  bare: {},
  primary: { backgroundColor: colors.action },
  raised: { backgroundColor: colors.bar },
  theatre: { backgroundColor: colors.theatreButton },
}));
