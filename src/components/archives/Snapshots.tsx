import type { ReactNode } from "react";
import { groupSnapshot, type TimeTogether, type TrackerSnapshot } from "@/domain/archiveSnapshots";
import { dayFromText } from "@/domain/days";
import { formatFullDate, formatNumber, formatSpan } from "@/domain/wording";
import { Card, RowCard } from "@/ui/Card";
import { Figures } from "@/ui/Figures";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { KindMix } from "../reports/KindMix";

export function TimeTogetherSection({ firstOn, lastOn, kinds }: TimeTogether): ReactNode {
  const contacts = kinds.reduce((sum, { count }) => sum + count, 0);
  const days = dayFromText(lastOn) - dayFromText(firstOn) + 1;
  return (
    <Section title="Time together">
      <Card>
        <Figures
          figures={[
            { value: formatNumber(contacts), label: contacts === 1 ? "contact" : "contacts" },
            { value: formatSpan(days), label: "in this journal" },
          ]}
        />
        <KindMix counts={kinds} />
      </Card>
    </Section>
  );
}

export function FrozenTrackers({ snapshot }: { snapshot: TrackerSnapshot }): ReactNode {
  return groupSnapshot(snapshot).map(({ heading, items }) => (
    <Section key={heading} title={heading} count={items.length}>
      <RowCard>
        {items.map(({ text, trackerTitle, doneOn, outcome }, index) => {
          const story = doneOn === null ? [] : [formatFullDate(dayFromText(doneOn)), outcome];
          return (
            <ListRow
              key={index}
              title={text}
              detail={[trackerTitle, ...story].filter(Boolean).join(" · ")}
            />
          );
        })}
      </RowCard>
    </Section>
  ));
}
