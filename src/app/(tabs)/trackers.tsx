import { router } from "expo-router";
import type { ReactNode } from "react";
import { Loaded } from "@/components/common/Loaded";
import { TrackerList } from "@/components/trackers/TrackerList";
import { trackerKindLabels, trackerKindMeanings } from "@/domain/trackers";
import { counted } from "@/domain/wording";
import { useTrackerCounts } from "@/hooks/trackers";
import { Button } from "@/ui/Button";
import { FloatingAdd } from "@/ui/FloatingAdd";
import { IconTile } from "@/ui/Icon";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { TabBody } from "@/ui/TabBody";

const create = (): void => router.navigate("/trackers/new");

export default function TrackersTab(): ReactNode {
  const query = useTrackerCounts();
  const hasTrackers = Boolean(query.data?.byKind.length);
  const open = query.data?.openItems;
  return (
    <Screen
      overline={open ? `${counted(open, "thing")} still ahead` : "To say and to share"}
      title="Trackers"
    >
      <Loaded query={query}>
        {({ byKind }) => (hasTrackers ? <TrackerList counts={byKind} /> : <NoTrackers />)}
      </Loaded>
      {hasTrackers && <FloatingAdd label="New tracker" onPress={create} />}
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
        <Button label="New tracker" icon="add" onPress={create} />
      </Notice>
    </TabBody>
  );
}
