import { router } from "expo-router";
import type { ReactNode } from "react";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { TrackerBoard } from "@/components/trackers/TrackerBoard";
import { trackerContext } from "@/domain/trackers";
import { useRouteId } from "@/hooks/navigation";
import { useTracker } from "@/hooks/trackers";
import { IconButton } from "@/ui/IconButton";

export default function TrackerPage(): ReactNode {
  const id = useRouteId();
  return (
    <LoadedPage query={useTracker(id)} noun="tracker">
      {(tracker) => (
        <Page
          overline={trackerContext(tracker)}
          title={tracker.title}
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              label="Edit tracker"
              onPress={() => router.navigate(`/trackers/${id}/edit`)}
            />
          }
        >
          <TrackerBoard tracker={tracker} />
        </Page>
      )}
    </LoadedPage>
  );
}
