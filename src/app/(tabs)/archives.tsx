import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ArchiveCard } from "@/components/archives/ArchiveCard";
import { Loaded } from "@/components/common/Loaded";
import { useArchives, useStartArchive } from "@/hooks/archives";
import { space } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { FloatingAdd } from "@/ui/FloatingAdd";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { useTabPadding } from "@/ui/tabSpace";
import { underTitle } from "@/ui/underTitle";

export default function ArchivesTab(): ReactNode {
  const query = useArchives();
  const padding = useTabPadding();
  const start = useStartArchive(null);
  return (
    <Screen overline="Those who shaped you" title="Archives">
      <Loaded query={query}>
        {(archives) => (
          <FlashList
            data={archives}
            keyExtractor={(archive) => archive.id}
            renderItem={({ item }) => (
              <View style={styles.spaced}>
                <ArchiveCard archive={item} />
              </View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            style={underTitle.scroller}
            contentContainerStyle={[underTitle.content, padding]}
            ListEmptyComponent={
              <Notice
                icon="leaf-outline"
                title="A place for farewells"
                message="When a relationship ends, an archive keeps a letter, photos and dates together. For someone in your journal, start from their page. For anyone else, start here."
              >
                <Button label="New archive" icon="add" onPress={start} />
              </Notice>
            }
          />
        )}
      </Loaded>
      {Boolean(query.data?.length) && <FloatingAdd label="New archive" onPress={start} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.gap },
});
