import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatTakenAt, type Photo, photoLabel } from "@/domain/photos";
import { dotted } from "@/domain/wording";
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
  onMove: (from: number, to: number) => void;
}

export const PhotoOrderRow = memo(function PhotoOrderRow({
  photo,
  index,
  isLast,
  onMove,
}: Props): ReactNode {
  const label = photoLabel(photo, index);
  return (
    <CardSlice isFirst={index === 0} isLast={isLast}>
      <Row gap="none">
        <PhotoFrame photo={photo} size="thumbnail" style={styles.thumbnail} />
        <Column gap="none" grow>
          {photo.caption !== "" && <Text numberOfLines={2}>{photo.caption}</Text>}
          <Text variant="caption">{dotted(`No. ${index + 1}`, formatTakenAt(photo))}</Text>
        </Column>
        <Column gap="none">
          <IconButton
            icon="chevron-up"
            label={`Move up: ${label}`}
            look="bare"
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="chevron-down"
            label={`Move down: ${label}`}
            look="bare"
            disabled={isLast}
            onPress={() => onMove(index, index + 1)}
          />
        </Column>
        <DragHandle />
      </Row>
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 68, height: 68, marginRight: space.gap, borderRadius: radius.tile },
});
