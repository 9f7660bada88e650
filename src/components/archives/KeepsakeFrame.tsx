import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Archive } from "@/domain/archives";
import { dedicationOf } from "@/domain/farewellWording";
import { useCloseScreen } from "@/hooks/navigation";
import { space } from "@/theme/metrics";
import { EdgeFade } from "@/ui/EdgeFade";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Backdrop } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { ArchiveCover } from "./ArchiveCover";

const COVER_HEIGHT = 244;

interface Props {
  archive: Archive;
  children: ReactNode;
}

/** A page that opens on the archive's cover. Once that has scrolled away, a title bar takes over. */
export function KeepsakeFrame({ archive, children }: Props): ReactNode {
  const { cover } = archive;
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [isPastCover, setIsPastCover] = useState(false);
  const [height, setHeight] = useState(0);
  const [barHeight, setBarHeight] = useState(0);
  const close = useCloseScreen();
  const look = isPastCover ? "card" : "raised";
  return (
    <Backdrop>
      {/* The cover starts below the status bar, which a photo could make unreadable. */}
      <ScrollView
        testID="keepsake"
        style={{ marginTop: top }}
        contentContainerStyle={{ paddingBottom: bottom }}
        onLayout={({ nativeEvent }) => setHeight(top + nativeEvent.layout.height)}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsPastCover(nativeEvent.contentOffset.y > COVER_HEIGHT - barHeight)
        }
      >
        <ArchiveCover cover={cover} aspectRatio={width / COVER_HEIGHT}>
          {cover && (
            <Touchable
              aria-label="Cover photo"
              onPress={() => router.navigate(`/photos/${cover.id}`)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </ArchiveCover>
        <Column style={styles.content}>
          <Column gap="none">
            <Text variant="overline">{dedicationOf(archive)}</Text>
            <Text variant="title" role="heading">
              {archive.title}
            </Text>
          </Column>
          {children}
        </Column>
      </ScrollView>
      {isPastCover && (
        <EdgeFade edge="top" covers={top + barHeight} fades={space.gap} screenHeight={height} />
      )}
      <Row
        style={[styles.bar, { top }, isPastCover && styles.solid]}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <IconButton icon="chevron-back" label="Back" look={look} onPress={close} />
        {isPastCover && (
          <Column aria-hidden gap="none" grow>
            <Text variant="overline" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {dedicationOf(archive)}
            </Text>
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {archive.title}
            </Text>
          </Column>
        )}
        <IconButton
          icon="create-outline"
          label="Edit archive"
          look={look}
          onPress={() => router.navigate(`/archives/${archive.id}/write`)}
        />
      </Row>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.screen },
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    justifyContent: "space-between",
    paddingHorizontal: space.screen,
    paddingTop: space.gap,
    paddingBottom: space.small,
    pointerEvents: "box-none",
  },
  solid: { pointerEvents: "auto" },
});
