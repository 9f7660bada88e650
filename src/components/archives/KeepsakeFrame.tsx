import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Archive } from "@/domain/archives";
import { useCloseScreen } from "@/hooks/navigation";
import { space } from "@/theme/metrics";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Backdrop } from "@/ui/Screen";
import { ArchiveCover } from "./ArchiveCover";

/** A page that opens on the archive's cover, with its buttons floating above. */
export function KeepsakeFrame({
  archive,
  children,
}: {
  archive: Archive;
  children: ReactNode;
}): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const close = useCloseScreen();
  return (
    <Backdrop>
      {/* The cover starts below the status bar, which a photo could make unreadable. */}
      <ScrollView style={{ marginTop: top }} contentContainerStyle={{ paddingBottom: bottom }}>
        <ArchiveCover cover={archive.cover} style={styles.cover} />
        <Column style={styles.content}>{children}</Column>
      </ScrollView>
      <Row style={[styles.buttons, { top: top + space.gap }]}>
        <IconButton icon="chevron-back" label="Back" look="raised" onPress={close} />
        <IconButton
          icon="create-outline"
          label="Edit archive"
          look="raised"
          onPress={() => router.navigate(`/archives/${archive.id}/write`)}
        />
      </Row>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1.6 },
  content: { padding: space.screen },
  buttons: {
    position: "absolute",
    left: space.screen,
    right: space.screen,
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
