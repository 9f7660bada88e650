import { router } from "expo-router";
import type { ReactNode } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { kindIcons } from "@/components/contacts/kindIcons";
import { contactKindLabels, warmthLabels } from "@/domain/contacts";
import type { DayEntry } from "@/domain/lookBack/lookBack";
import { someNames } from "@/domain/reports/names";
import { formatFullDate, formatWeekday } from "@/domain/wording";
import { useDayEntries, useRouteDay } from "@/hooks/lookBack";
import { RowCard } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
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
                  <EntryRow key={entry.id} {...entry} />
                ))}
              </RowCard>
            )
          }
        </Loaded>
      </ScrollBody>
    </Page>
  );
}

function EntryRow({ id, kind, warmth, note, names }: DayEntry): ReactNode {
  return (
    <ListRow
      leading={<IconTile name={kindIcons[kind]} />}
      title={someNames(names)}
      detail={[contactKindLabels[kind], note].filter(Boolean).join(" · ")}
      detailLines={4}
      trailing={<Chip label={warmthLabels[warmth]} dot={`warmth${warmth}`} />}
      onPress={() => router.navigate(`/contacts/${id}`)}
    />
  );
}
