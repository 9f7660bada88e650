import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { PhotoFile } from "@/domain/photos";
import { themedStyles, useColors } from "@/theme/themed";
import { Icon } from "@/ui/Icon";
import { PhotoFrame } from "../photos/PhotoFrame";

interface Props {
  cover: PhotoFile | null;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The cover photo, or a leaf over quiet hills for an archive that has none. */
export function ArchiveCover({ cover, style, children }: Props): ReactNode {
  const styles = useStyles();
  const { farewell } = useColors();
  if (cover)
    return (
      <PhotoFrame photo={cover} style={style}>
        {children}
      </PhotoFrame>
    );
  return (
    <View style={[styles.sky, style]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M0 74 C 22 60 38 66 56 73 S 86 74 100 62 V100 H0Z"
          fill={farewell}
          opacity={0.14}
        />
        <Path d="M0 86 C 26 76 44 78 62 84 S 88 88 100 79 V100 H0Z" fill={farewell} opacity={0.2} />
      </Svg>
      <Icon name="leaf-outline" size={40} color="farewell" />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sky: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.washLilac,
  },
}));
