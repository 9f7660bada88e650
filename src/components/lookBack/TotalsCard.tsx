import type { ReactNode } from "react";
import { describeTotals, type LookBack, thingsLabel } from "@/domain/lookBack/lookBack";
import { comparedTitle } from "@/domain/lookBack/periods";
import { formatNumber } from "@/domain/wording";
import { useToday } from "@/state/now";
import { Card } from "@/ui/Card";
import { Figures } from "@/ui/Figures";
import { Text } from "@/ui/Text";

export function TotalsCard({ lookBack }: { lookBack: LookBack }): ReactNode {
  const { period, totals, totalsBefore, firstContactDay } = lookBack;
  const today = useToday();
  const figures = [
    { count: totals.days, label: totals.days === 1 ? "day in touch" : "days in touch" },
    { count: totals.people, label: totals.people === 1 ? "person" : "people" },
    { count: totals.said + totals.shared, label: thingsLabel(totals) },
  ].filter(({ count }) => count > 0);
  if (figures.length === 0) return null;

  return (
    <Card>
      <Figures
        figures={figures.map(({ count, label }) => ({ value: formatNumber(count), label }))}
      />
      {totalsBefore && (
        <Text variant="caption">
          {comparedTitle(period, today, firstContactDay)}: {describeTotals(totalsBefore)}
        </Text>
      )}
    </Card>
  );
}
