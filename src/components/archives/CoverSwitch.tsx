import type { ReactNode } from "react";
import { coverArchive } from "@/actions/archives/coverArchive";
import { useAction } from "@/hooks/useAction";
import { RowCard } from "@/ui/Card";
import { SwitchRow } from "@/ui/SwitchRow";

interface Props {
  archiveId: string;
  isCovered: boolean;
}

export function CoverSwitch({ archiveId, isCovered }: Props): ReactNode {
  const cover = useAction(coverArchive);
  return (
    <RowCard>
      <SwitchRow
        icon="eye-off-outline"
        title="Keep it covered"
        detail="Its card shows no name, title or photo, and search skips it."
        value={isCovered}
        onChange={(value) => cover(archiveId, value)}
      />
    </RowCard>
  );
}
