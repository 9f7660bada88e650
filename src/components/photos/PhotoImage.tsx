import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "@/state/ServicesProvider";

interface Props {
  path: string;
}

/** Fills its parent. It is cached in memory only, so that no copy outlives the photo. */
export function PhotoImage({ path }: Props): ReactNode {
  const { photos } = useServices();
  return (
    <Image
      source={photos.uriOf(path)}
      recyclingKey={path}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
