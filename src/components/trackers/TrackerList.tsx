import { type ReactNode, useState } from "react";
import {
  type TrackerCount,
  type TrackerKind,
  trackerKindLabels,
  trackerKindMeanings,
} from "@/domain/trackers";
import { useComingUp } from "@/hooks/trackerItems";
import { useTrackerPages } from "@/hooks/trackers";
import { FloatingAdd } from "@/ui/FloatingAdd";
import { Column } from "@/ui/Layout";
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

  const header = (
    <Column>
      <Segments label="Kind" options={FILTERS} value={filter} onChange={setFilter} />
      <Loaded query={pages}>
        {(trackers) =>
          kind &&
          trackers.length === 0 && (
            <Notice
              icon="checkmark-circle-outline"
              title="None of this kind yet"
              message={`${trackerKindMeanings[kind]}. Start one with the plus button.`}
            />
          )
        }
      </Loaded>
    </Column>
  );

  return (
    <>
      <TrackerSections
        header={header}
        kind={kind}
        comingUp={comingUp.data ?? []}
        trackers={pages.data ?? []}
        counts={counts}
        onEndReached={pages.loadMore}
      />
      <FloatingAdd label="New tracker" onPress={() => onCreate(kind)} />
    </>
  );
}
