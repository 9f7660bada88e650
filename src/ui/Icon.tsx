import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { themedStyles, useColors } from "@/theme/themed";

export type IconName = keyof typeof Ionicons.glyphMap;

// Larger text needs the room that a tile takes.
const TILES_UP_TO_SCALE = 1.5;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName | undefined;
}

/** Decoration only: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = "text" }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

export function IconTile({ name, color }: Omit<Props, "size">): ReactNode {
  const styles = useStyles();
  if (useWindowDimensions().fontScale > TILES_UP_TO_SCALE) return null;
  return (
    <View style={styles.tile}>
      <Icon name={name} size={18} color={color} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 36,
    height: 36,
    borderRadius: radius.tile,
    backgroundColor: colors.well,
    alignItems: "center",
    justifyContent: "center",
  },
}));
