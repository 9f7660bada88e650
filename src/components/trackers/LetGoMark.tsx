import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, touchSize } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon } from "@/ui/Icon";

const SIZE = 26;

/** Stands where the box of an item would be. */
export function LetGoMark(): ReactNode {
  return (
    <View style={useStyles().mark}>
      <Icon name="leaf-outline" size={15} color="farewell" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    width: SIZE,
    height: SIZE,
    marginEnd: touchSize - SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
}));
