import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { floatingButtonSize, space, tabBarHeight } from "@/theme/metrics";

/** How far the tab bar floats above the foot of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.card);
}

/** Padding that lets a tab's last row scroll clear of the tab bar and the floating button. */
export function useTabPadding(): ViewStyle {
  const paddingBottom = useTabBarOffset() + tabBarHeight + floatingButtonSize + 2 * space.gap;
  return { paddingHorizontal: space.screen, paddingBottom };
}
