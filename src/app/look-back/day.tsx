import type { ReactNode } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { DayEntryRow } from "@/components/lookBack/DayEntryRow";
import { formatFullDate, formatWeekday } from "@/domain/wording";
import { useDayEntries, useRouteDay } from "@/hooks/lookBack";
import { RowCard } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";

export default function DayPage(): ReactNode {
  const day = useRouteDay();
  return (
    <Page overline={formatWeekday(day)} title={formatFullDate(day)}>
      <ScrollBody>
        <Loaded query={useDayEntries(day)}>
          {(entries) =>
            entries.length === 0 ? (
              <Notice
                icon="calendar-outline"
                title="A quiet day"
                message="No contact is logged for it."
              />
            ) : (
              <RowCard>
                {entries.map((entry) => (
                  <DayEntryRow key={entry.id} {...entry} />
                ))}
              </RowCard>
            )
          }
        </Loaded>
      </ScrollBody>
    </Page>
  );
}
