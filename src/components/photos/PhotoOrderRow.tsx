import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatTakenAt, type Photo, photoLabel } from "@/domain/photos";
import { radius, space } from "@/theme/metrics";
import { CardSlice } from "@/ui/Card";
import { DragHandle } from "@/ui/DragHandle";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { PhotoFrame } from "./PhotoFrame";

interface Props {
  photo: Photo;
  index: number;
  isLast: boolean;
  onMove: (places: 1 | -1) => unknown;
}

export function PhotoOrderRow({ photo, index, isLast, onMove }: Props): ReactNode {
  const label = photoLabel(photo, index);
  return (
    <CardSlice isFirst={index === 0} isLast={isLast}>
      <Row gap="none">
        <PhotoFrame photo={photo} size="thumbnail" style={styles.thumbnail} />
        <Column gap="none" grow>
          <Text numberOfLines={2} color={photo.caption ? "text" : "caption"}>
            {photo.caption || "No caption"}
          </Text>
          {photo.takenAt !== null && <Text variant="caption">{formatTakenAt(photo)}</Text>}
        </Column>
        <Column gap="none">
          <IconButton
            icon="chevron-up"
            label={`Move up: ${label}`}
            look="bare"
            disabled={index === 0}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="chevron-down"
            label={`Move down: ${label}`}
            look="bare"
            disabled={isLast}
            onPress={() => onMove(1)}
          />
        </Column>
        <DragHandle />
      </Row>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 68, height: 68, marginRight: space.gap, borderRadius: radius.tile },
});
