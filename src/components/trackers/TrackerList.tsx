import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  type Tracker,
  type TrackerKind,
  trackerKindLabels,
  trackerKindMeanings,
} from "@/domain/trackers";
import { space } from "@/theme/metrics";
import { Notice } from "@/ui/Notice";
import { optionsOf } from "@/ui/options";
import { SectionedList } from "@/ui/SectionedList";
import { Segments } from "@/ui/Segments";
import { TrackerCard } from "./TrackerCard";

const FILTERS = optionsOf({ all: "All", ...trackerKindLabels });

const cardFor = (tracker: Tracker): ReactElement => (
  <TrackerCard key={tracker.id} tracker={tracker} showsPerson />
);

export function TrackerList({ trackers }: { trackers: Tracker[] }): ReactNode {
  const [filter, setFilter] = useState<TrackerKind | "all">("all");
  const shown = trackers.filter(({ kind }) => filter === "all" || kind === filter);
  return (
    <>
      <View style={styles.filter}>
        <Segments label="Kind" options={FILTERS} value={filter} onChange={setFilter} />
        {filter !== "all" && shown.length === 0 && (
          <Notice
            icon="checkmark-circle-outline"
            title="None of this kind yet"
            message={`${trackerKindMeanings[filter]}. Start one with the plus button.`}
          />
        )}
      </View>
      <SectionedList
        key={filter}
        sections={[
          {
            title: "In progress",
            rows: shown.filter(({ completedAt }) => !completedAt).map(cardFor),
          },
          { title: "Complete", rows: shown.filter(({ completedAt }) => completedAt).map(cardFor) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.screen, paddingBottom: space.tiny, gap: space.gap },
});
