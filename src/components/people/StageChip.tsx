import type { ReactNode } from "react";
import { type Stage, stageLabels } from "@/domain/people";
import { Chip } from "@/ui/Chip";

export function StageChip({ stage }: { stage: Stage }): ReactNode {
  return <Chip label={stageLabels[stage]} dot={stage} />;
}
