import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "@/ui/IconButton";

/** Leads from an item to its tracker, unless that is where the user came from. */
export function TrackerButton({ trackerId }: { trackerId: string }): ReactNode {
  const beneath = useNavigation().getState()?.routes.at(-2)?.params as { id?: string } | undefined;
  if (beneath?.id === trackerId) return null;
  return (
    <IconButton
      icon="list-outline"
      label="Open the tracker"
      onPress={() => router.replace(`/trackers/${trackerId}`)}
    />
  );
}
