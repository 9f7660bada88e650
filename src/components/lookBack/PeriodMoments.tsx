import type { ReactNode } from "react";
import type { Moment } from "@/domain/reports/moments";
import { formatMonthDay } from "@/domain/wording";
import { Card } from "@/ui/Card";
import { Section } from "@/ui/Section";
import { MomentQuote } from "../reports/MomentQuote";

export function PeriodMoments({ moments }: { moments: Moment[] }): ReactNode {
  if (moments.length === 0) return null;
  return (
    <Section title="Moments">
      <Card>
        {moments.map((moment) => (
          <MomentQuote key={moment.id} moment={moment} when={formatMonthDay(moment.day)} />
        ))}
      </Card>
    </Section>
  );
}
