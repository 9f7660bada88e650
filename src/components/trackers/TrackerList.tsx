import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  type TrackerCount,
  type TrackerKind,
  trackerKindLabels,
  trackerKindMeanings,
} from "@/domain/trackers";
import { useComingUp } from "@/hooks/trackerItems";
import { useTrackerPages } from "@/hooks/trackers";
import { space } from "@/theme/metrics";
import { FloatingAdd } from "@/ui/FloatingAdd";
import { Notice } from "@/ui/Notice";
import { optionsOf } from "@/ui/options";
import { Segments } from "@/ui/Segments";
import { Loaded } from "../common/Loaded";
import { TrackerSections } from "./TrackerSections";

const FILTERS = optionsOf({ all: "All", ...trackerKindLabels });

interface Props {
  counts: TrackerCount[];
  onCreate: (kind: TrackerKind | undefined) => void;
}

export function TrackerList({ counts, onCreate }: Props): ReactNode {
  const [filter, setFilter] = useState<TrackerKind | "all">("all");
  const kind = filter === "all" ? undefined : filter;
  const comingUp = useComingUp();
  const pages = useTrackerPages(kind);
  const isShown = (one: { kind: TrackerKind }): boolean => kind === undefined || one.kind === kind;

  return (
    <>
      <View style={styles.filter}>
        <Segments label="Kind" options={FILTERS} value={filter} onChange={setFilter} />
        {kind && pages.data?.length === 0 && (
          <Notice
            icon="checkmark-circle-outline"
            title="None of this kind yet"
            message={`${trackerKindMeanings[kind]}. Start one with the plus button.`}
          />
        )}
      </View>
      <Loaded query={pages}>
        {(trackers) => (
          <TrackerSections
            comingUp={(comingUp.data ?? []).filter(isShown)}
            trackers={trackers}
            counts={counts.filter(isShown)}
            onEndReached={pages.loadMore}
          />
        )}
      </Loaded>
      <FloatingAdd label="New tracker" onPress={() => onCreate(kind)} />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.screen, paddingBottom: space.tiny, gap: space.gap },
});
