import type { ReactNode } from "react";
import type { Quotes } from "@/domain/reports/moments";
import type { Summary } from "@/domain/reports/summary";
import { RowCard } from "@/ui/Card";
import { IconTile } from "@/ui/Icon";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { SectionedList } from "@/ui/SectionedList";
import { AverageCard } from "./AverageCard";
import { summarySections } from "./summarySections";
import { WeekCard } from "./WeekCard";
import { WeeklyLookOffer } from "./WeeklyLookOffer";

export function SummaryList({ summary }: { summary: Summary & Quotes }): ReactNode {
  return (
    <SectionedList
      header={
        <Column>
          <WeekCard summary={summary} />
          <AverageCard summary={summary} />
          {summary.isAllWell && (
            <RowCard>
              <ListRow
                leading={<IconTile name="heart-outline" color="active" />}
                title="All is well"
                detail="No one needs attention right now."
              />
            </RowCard>
          )}
        </Column>
      }
      sections={summarySections(summary)}
      footer={<WeeklyLookOffer />}
    />
  );
}
