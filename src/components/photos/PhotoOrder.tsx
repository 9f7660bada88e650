import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { orderPhotos } from "@/actions/photos/orderPhotos";
import type { Photo } from "@/domain/photos";
import { useAction } from "@/hooks/useAction";
import { space } from "@/theme/metrics";
import { Text } from "@/ui/Text";
import { PhotoOrderRow } from "./PhotoOrderRow";

interface Props {
  archiveId: string;
  photos: Photo[];
}

export function PhotoOrder({ archiveId, photos: stored }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const save = useAction(orderPhotos);
  // A move shows at once, and is taken back if it cannot be saved.
  const [movedIds, setMovedIds] = useState<string[] | null>(null);
  const byId = new Map(stored.map((photo) => [photo.id, photo]));
  const photos = movedIds?.flatMap((id) => byId.get(id) ?? []) ?? stored;
  const dragGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);

  async function move(from: number, to: number): Promise<void> {
    const ids = reorderItems(photos, from, to).map(({ id }) => id);
    setMovedIds(ids);
    if (!(await save(archiveId, ids)).ok) setMovedIds(null);
  }

  return (
    <ReorderableList
      data={photos}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <PhotoOrderRow
          photo={item}
          index={index}
          isLast={index === photos.length - 1}
          onMove={(by) => move(index, index + by)}
        />
      )}
      onReorder={({ from, to }) => void move(from, to)}
      panGesture={dragGesture}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.screen }]}
      ListHeaderComponent={
        <Text color="secondary" style={styles.hint}>
          Drag a photo, or use its arrows. The slideshow and the PDF follow this order.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.screen },
  hint: { paddingBottom: space.gap },
});
