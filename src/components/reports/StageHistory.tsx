import type { ReactNode } from "react";
import { dayOf } from "@/domain/days";
import { stageLabels } from "@/domain/people";
import type { PersonReport } from "@/domain/reports/personReport";
import { formatFullDate } from "@/domain/wording";
import { Rail } from "@/ui/Rail";

export function StageHistory({
  report: { person, stageChanges },
}: {
  report: PersonReport;
}): ReactNode {
  const firstStage = stageChanges.at(-1)?.from ?? person.stage;
  const moves = stageChanges.map(({ to, day }) => ({
    color: to,
    title: `Moved to ${stageLabels[to]}`,
    detail: formatFullDate(day),
  }));
  const added = {
    color: firstStage,
    title: `Added as ${stageLabels[firstStage]}`,
    detail: formatFullDate(dayOf(person.createdAt)),
  };
  return <Rail stops={[...moves, added]} />;
}
