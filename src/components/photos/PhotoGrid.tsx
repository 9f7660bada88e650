import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Photo } from "@/domain/photos";
import { radius, space } from "@/theme/metrics";
import { TextButton } from "@/ui/Button";
import { Touchable, type TouchableProps } from "@/ui/Touchable";
import { PhotoFrame } from "./PhotoFrame";

const SHOWN_AT_FIRST = 7;
const SHOWN_PER_STEP = 40;

interface Props {
  photos: Photo[];
  /** Changes what a tile does and shows. By default it opens the photo. */
  tileProps?: ((photo: Photo) => Partial<TouchableProps>) | undefined;
  /** One more tile, after the photos. */
  children?: ReactNode;
}

export function PhotoGrid({ photos, tileProps, children }: Props): ReactNode {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const hidden = photos.length - limit;
  return (
    <View>
      <View style={styles.grid}>
        {photos.slice(0, limit).map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoFrame photo={photo} style={styles.tile}>
              <Touchable
                aria-label={photo.caption || `Photo ${index + 1}`}
                onPress={() => router.navigate(`/photos/${photo.id}`)}
                style={styles.overlay}
                {...tileProps?.(photo)}
              />
            </PhotoFrame>
          </View>
        ))}
        {children && <View style={styles.cell}>{children}</View>}
      </View>
      {hidden > 0 && (
        <TextButton
          label={`Show ${Math.min(hidden, SHOWN_PER_STEP)} more`}
          onPress={() => setLimit(limit + SHOWN_PER_STEP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.tiny },
  cell: { width: "25%", aspectRatio: 1, padding: space.tiny },
  tile: { flex: 1, borderRadius: radius.field },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    padding: space.tiny,
  },
});
