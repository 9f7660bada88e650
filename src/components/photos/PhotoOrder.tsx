import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Photo } from "@/domain/photos";
import { useMovePhoto } from "@/hooks/photos";
import { space } from "@/theme/metrics";
import { DraggableList } from "@/ui/DraggableList";
import { Text } from "@/ui/Text";
import { underTitle } from "@/ui/underTitle";
import { PhotoOrderRow } from "./PhotoOrderRow";

interface Props {
  archiveId: string;
  photos: Photo[];
}

// In screens. The default of 21 would hold about 200 thumbnails.
const WINDOW_SIZE = 7;

export function PhotoOrder({ archiveId, photos }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const move = useMovePhoto(archiveId);
  return (
    <DraggableList
      data={photos}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <PhotoOrderRow
          photo={item}
          index={index}
          isLast={index === photos.length - 1}
          onMove={move}
        />
      )}
      onReorder={({ from, to }) => move(from, to)}
      windowSize={WINDOW_SIZE}
      style={underTitle.scroller}
      contentContainerStyle={[
        underTitle.content,
        styles.content,
        { paddingBottom: bottom + space.screen },
      ]}
      ListHeaderComponent={
        <Text color="secondary" style={styles.hint}>
          Drag a photo by its handle, or use its arrows. The slideshow and the PDF follow this
          order.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.screen },
  hint: { paddingBottom: space.gap },
});
