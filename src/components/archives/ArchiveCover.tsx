import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";
import { coverBoxHeight, type SizedPhoto } from "@/domain/photos";
import { usePhotoFile } from "@/hooks/usePhotoFile";
import { themedStyles, useColors } from "@/theme/themed";
import { Icon } from "@/ui/Icon";
import { Picture } from "@/ui/Picture";

interface Props {
  cover: SizedPhoto | null;
  aspectRatio: number;
  style?: StyleProp<ViewStyle>;
  /** Lies over the picture. */
  children?: ReactNode;
}

/** The cover photo. With none, or with its file gone, it is a leaf over quiet hills. */
export function ArchiveCover({ cover, aspectRatio, style, children }: Props): ReactNode {
  return (
    <View style={[useStyles().sky, { aspectRatio }, style]}>
      {cover ? <CoverPhoto photo={cover} aspectRatio={aspectRatio} /> : <Hills />}
      {children}
    </View>
  );
}

function CoverPhoto({ photo, aspectRatio }: { photo: SizedPhoto; aspectRatio: number }): ReactNode {
  const styles = useStyles();
  const { uri, isMissing, onError } = usePhotoFile(photo);
  if (isMissing) return <Hills />;
  return (
    <View style={[styles.box, { height: `${100 * coverBoxHeight(photo, aspectRatio)}%` }]}>
      <Picture uri={uri} size="full" onError={onError} />
    </View>
  );
}

function Hills(): ReactNode {
  const { farewell } = useColors();
  return (
    <>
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
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  sky: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.washLilac,
  },
  box: { position: "absolute", top: 0, left: 0, right: 0 },
}));
