import type { ReactNode } from "react";
import { useArchives, useStartArchive } from "@/hooks/archives";
import { RowCard } from "@/ui/Card";
import { LinkRow } from "@/ui/LinkRow";
import { ArchiveCard } from "./ArchiveCard";

export function PersonArchives({ personId }: { personId: string }): ReactNode {
  return useArchives(personId).data?.map((archive) => (
    <ArchiveCard key={archive.id} archive={archive} />
  ));
}

export function CreateArchiveRow({ personId }: { personId: string }): ReactNode {
  const start = useStartArchive(personId);
  const hasDraft = useArchives(personId).data?.some(({ finishedAt }) => finishedAt === null);
  if (hasDraft) return null;
  return (
    <RowCard>
      <LinkRow icon="leaf-outline" title="Create farewell archive" onPress={start} />
    </RowCard>
  );
}
