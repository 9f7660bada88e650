import { router } from "expo-router";
import type { ReactNode } from "react";
import { Loaded } from "@/components/common/Loaded";
import { TrackerList } from "@/components/trackers/TrackerList";
import { type TrackerKind, trackerKindLabels, trackerKindMeanings } from "@/domain/trackers";
import { counted } from "@/domain/wording";
import { useTrackerCounts } from "@/hooks/trackers";
import { Button } from "@/ui/Button";
import { IconTile } from "@/ui/Icon";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { TabBody } from "@/ui/TabBody";

function create(kind: TrackerKind = "words"): void {
  router.navigate({ pathname: "/trackers/new", params: { kind } });
}

export default function TrackersTab(): ReactNode {
  const query = useTrackerCounts();
  const open = query.data?.counts.reduce((sum, { openItems }) => sum + openItems, 0);
  return (
    <Screen
      overline={open ? `${counted(open, "thing")} still ahead` : "To say and to share"}
      title="Trackers"
    >
      <Loaded query={query}>
        {({ counts, hasAny }) =>
          hasAny ? <TrackerList counts={counts} onCreate={create} /> : <NoTrackers />
        }
      </Loaded>
    </Screen>
  );
}

function NoTrackers(): ReactNode {
  return (
    <TabBody>
      <Notice
        icon="checkmark-circle-outline"
        title="Nothing waiting yet"
        message="A tracker is a list that you tick off, one step at a time. There are two kinds."
      >
        <Column gap="none">
          <ListRow
            leading={<IconTile name="chatbox-ellipses-outline" />}
            title={trackerKindLabels.words}
            detail={trackerKindMeanings.words}
          />
          <ListRow
            leading={<IconTile name="trail-sign-outline" />}
            title={trackerKindLabels.experiences}
            detail={trackerKindMeanings.experiences}
          />
        </Column>
        <Button label="New tracker" icon="add" onPress={() => create()} />
      </Notice>
    </TabBody>
  );
}
