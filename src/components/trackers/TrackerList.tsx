import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  type Tracker,
  type TrackerCount,
  type TrackerKind,
  trackerKindLabels,
  trackerKindMeanings,
} from "@/domain/trackers";
import { useTrackerPages } from "@/hooks/trackers";
import { space } from "@/theme/metrics";
import { Notice } from "@/ui/Notice";
import { optionsOf } from "@/ui/options";
import { SectionedList } from "@/ui/SectionedList";
import { Segments } from "@/ui/Segments";
import { Loaded } from "../common/Loaded";
import { TrackerCard } from "./TrackerCard";

const FILTERS = optionsOf({ all: "All", ...trackerKindLabels });

const cardFor = (tracker: Tracker): ReactElement => (
  <TrackerCard key={tracker.id} tracker={tracker} showsPerson />
);

export function TrackerList({ counts }: { counts: TrackerCount[] }): ReactNode {
  const [filter, setFilter] = useState<TrackerKind | "all">("all");
  const kind = filter === "all" ? undefined : filter;
  const pages = useTrackerPages(kind);
  const shown = counts.filter((count) => kind === undefined || count.kind === kind);
  const total = (field: "inProgress" | "complete"): number =>
    shown.reduce((sum, count) => sum + count[field], 0);

  return (
    <>
      <View style={styles.filter}>
        <Segments label="Kind" options={FILTERS} value={filter} onChange={setFilter} />
        {kind && shown.length === 0 && (
          <Notice
            icon="checkmark-circle-outline"
            title="None of this kind yet"
            message={`${trackerKindMeanings[kind]}. Start one with the plus button.`}
          />
        )}
      </View>
      <Loaded query={pages}>
        {(trackers) => (
          <SectionedList
            onEndReached={pages.loadMore}
            sections={[
              {
                title: "In progress",
                count: total("inProgress"),
                rows: trackers.filter(({ completedAt }) => !completedAt).map(cardFor),
              },
              {
                title: "Complete",
                count: total("complete"),
                rows: trackers.filter(({ completedAt }) => completedAt).map(cardFor),
              },
            ]}
          />
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.screen, paddingBottom: space.tiny, gap: space.gap },
});
