import { Platform } from "react-native";

export const space = { tiny: 4, small: 8, gap: 12, card: 16, screen: 20, wide: 28 } as const;

export const radius = { card: 26, field: 18, tile: 12, round: 999 } as const;

/** The smallest size of anything that can be tapped. */
export const touchSize = Platform.OS === "android" ? 48 : 44;

export const tabBarHeight = 66;
export const floatingButtonSize = 56;
