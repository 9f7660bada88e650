import { router } from "expo-router";
import type { ReactNode } from "react";
import { useArchives } from "@/hooks/archives";
import { RowCard } from "@/ui/Card";
import { LinkRow } from "@/ui/LinkRow";

/** For a tracker: leads to its person's latest archive, if they have one. */
export function ArchiveLink({ personId }: { personId: string }): ReactNode {
  const archive = useArchives(personId).data?.find(({ finishedAt }) => finishedAt !== null);
  if (!archive) return null;
  return (
    <RowCard>
      <LinkRow
        icon="leaf-outline"
        title="Open their archive"
        detail="It keeps their trackers as they stood then. A change here does not reach it."
        onPress={() => router.navigate(`/archives/${archive.id}`)}
      />
    </RowCard>
  );
}
