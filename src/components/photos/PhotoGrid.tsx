import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import {
  CELLS_PER_STEP,
  foldPhotos,
  GRID_COLUMNS,
  inEvenRows,
  inRowsOfFour,
} from "@/domain/photoGrid";
import { type Photo, photoLabel } from "@/domain/photos";
import { radius, space } from "@/theme/metrics";
import { TextButton } from "@/ui/Button";
import { Touchable, type TouchableProps } from "@/ui/Touchable";
import { PhotoFrame } from "./PhotoFrame";

const CELLS_AT_FIRST = 2 * GRID_COLUMNS;

interface Props {
  photos: Photo[];
  /** Changes what a tile does and shows. By default it opens the photo. */
  tileProps?: ((photo: Photo) => Partial<TouchableProps>) | undefined;
  /** How many of the last photos are new. The grid grows to show them. */
  justAdded?: number;
  /** The tile that adds more. Without one, the photos widen to fill every row. */
  children?: ReactNode;
}

export function PhotoGrid({ photos, tileProps, justAdded = 0, children }: Props): ReactNode {
  const [cells, setCells] = useState(children ? CELLS_AT_FIRST - 1 : CELLS_AT_FIRST);
  const shown = foldPhotos(photos, cells, justAdded);
  const more = foldPhotos(photos, cells + CELLS_PER_STEP, justAdded).length - shown.length;
  const rows = children ? inRowsOfFour([...shown, null]) : inEvenRows(shown);

  const tileOf = (photo: Photo): ReactNode => (
    <PhotoFrame photo={photo} size="thumbnail" style={styles.tile}>
      <Touchable
        aria-label={photoLabel(photo, photos.indexOf(photo))}
        onPress={() => router.navigate(`/photos/${photo.id}`)}
        style={styles.overlay}
        {...tileProps?.(photo)}
      />
    </PhotoFrame>
  );

  return (
    <View>
      <View style={styles.grid}>
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map((photo) => (
              <View
                key={photo?.id ?? "add"}
                testID="photo-cell"
                style={cellAmong(children ? GRID_COLUMNS : row.length)}
              >
                {photo ? tileOf(photo) : children}
              </View>
            ))}
          </View>
        ))}
      </View>
      {more > 0 && (
        <TextButton label={`Show ${more} more`} onPress={() => setCells(cells + CELLS_PER_STEP)} />
      )}
    </View>
  );
}

// A lone photo takes half the width, or it would rival the cover.
function cellAmong(columns: number): ViewStyle {
  return { width: `${100 / Math.max(columns, 2)}%`, aspectRatio: 1, padding: space.tiny };
}

const styles = StyleSheet.create({
  grid: { margin: -space.tiny },
  row: { flexDirection: "row" },
  tile: { flex: 1, borderRadius: radius.field },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    padding: space.tiny,
  },
});
