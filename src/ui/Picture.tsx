import { Image, type ImageContentFit } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

export interface PictureProps {
  uri: string;
  fit?: ImageContentFit | undefined;
  /** iOS decodes a thumbnail at its frame's size, which is softer but saves about 12 MB. */
  size?: "thumbnail" | "full";
  /** The file is missing or cannot be read. */
  onError?: () => void;
}

/** Fills its parent. It is cached in memory only, so that no copy outlives the photo. */
export function Picture({
  uri,
  fit = "cover",
  size = "thumbnail",
  ...events
}: PictureProps): ReactNode {
  return (
    <Image
      {...events}
      testID="picture"
      alt=""
      source={uri}
      recyclingKey={uri}
      contentFit={fit}
      cachePolicy="memory"
      enforceEarlyResizing={size === "thumbnail"}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
