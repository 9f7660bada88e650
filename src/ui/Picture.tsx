import { Image, type ImageContentFit } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

interface Props {
  uri: string;
  fit?: ImageContentFit | undefined;
}

/** Fills its parent. It is cached in memory only, so that no copy outlives the photo. */
export function Picture({ uri, fit = "cover" }: Props): ReactNode {
  return (
    <Image
      testID="picture"
      alt=""
      source={uri}
      recyclingKey={uri}
      contentFit={fit}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
