import type { ReactNode } from "react";
import { floatingButtonSize, radius, space, tabBarHeight } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon } from "./Icon";
import { useTabBarOffset } from "./tabSpace";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => unknown;
}

export function FloatingAdd({ label, onPress }: Props): ReactNode {
  const bottom = useTabBarOffset() + tabBarHeight + space.gap;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[useStyles().button, { bottom }]}>
      <Icon name="add" size={26} color="onAction" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: "absolute",
    zIndex: 1,
    right: space.screen,
    width: floatingButtonSize,
    height: floatingButtonSize,
    alignItems: "center",
    borderRadius: radius.round,
    backgroundColor: colors.action,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
