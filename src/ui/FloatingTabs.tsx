import { BlurView } from "expo-blur";
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, tabBarHeight } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon, type IconName } from "./Icon";
import { useTabBarOffset } from "./tabSpace";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
}

interface Props {
  tabs: readonly Tab[];
  current: string | undefined;
  onSelect: (name: string) => void;
}

export function FloatingTabs({ tabs, current, onSelect }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { bottom: useTabBarOffset() }]}>
      <BarSurface />
      {tabs.map(({ name, label, icon }) => {
        const isCurrent = name === current;
        const color = isCurrent ? "text" : "secondary";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isCurrent}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(name)}
            style={[styles.tab, isCurrent && styles.current]}
          >
            <Icon name={icon} size={22} color={color} />
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function BarSurface(): ReactNode {
  const styles = useStyles();
  if (isGlassEffectAPIAvailable() && isLiquidGlassAvailable())
    return <GlassView style={styles.surface} />;
  // On Android a blur is only a tint, so it needs a fill of its own.
  return (
    <BlurView style={[styles.surface, styles.clipped]}>
      <View style={[styles.surface, styles.fill]} />
    </BlurView>
  );
}

const borderRadius = tabBarHeight / 2;

const useStyles = themedStyles((colors) => ({
  bar: {
    position: "absolute",
    left: space.card,
    right: space.card,
    minHeight: tabBarHeight,
    flexDirection: "row",
    padding: 6,
    borderRadius,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  surface: { ...StyleSheet.absoluteFill, borderRadius },
  clipped: { overflow: "hidden" },
  fill: { backgroundColor: colors.bar, borderColor: colors.cardEdge, borderWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, borderRadius },
  current: { backgroundColor: colors.well },
}));
