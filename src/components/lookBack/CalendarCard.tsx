import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type Day, dayToText } from "@/domain/days";
import { describeDays, type LookBack } from "@/domain/lookBack/lookBack";
import { periodAround, periodTitle } from "@/domain/lookBack/periods";
import { capitalized } from "@/domain/wording";
import { useRoutePeriod } from "@/hooks/lookBack";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { WarmthLegend } from "../reports/WarmthLegend";
import { MonthGrid } from "./MonthGrid";
import { YearGrid } from "./YearGrid";

const turnTo = (day: Day): void => router.setParams({ date: dayToText(day) });

export function CalendarCard({ lookBack }: { lookBack: LookBack }): ReactNode {
  const { period, firstContactDay, dayWarmths } = lookBack;
  // The arrows count from here, so that a tap is not lost while the next period is being read.
  const wanted = useRoutePeriod();
  const today = useToday();
  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={`The ${period.length} before`}
          look="bare"
          repeats
          disabled={wanted.first <= firstContactDay}
          onPress={() => turnTo(wanted.first - 1)}
        />
        <Column grow>
          <Text variant="rowTitle" role="heading" centered maxFontSizeMultiplier={1.6}>
            {periodTitle(period)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={`The ${period.length} after`}
          look="bare"
          repeats
          disabled={wanted.last >= today}
          onPress={() => turnTo(periodAround(wanted.last + 1, wanted.length).last)}
        />
      </Row>
      {period.length === "month" ? (
        <MonthGrid month={period} dayWarmths={dayWarmths} />
      ) : (
        <YearGrid year={period} dayWarmths={dayWarmths} firstContactDay={firstContactDay} />
      )}
      {lookBack.totals.days > 0 && <WarmthLegend />}
      <Text variant="caption" centered>
        {capitalized(describeDays(period, dayWarmths))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.small, paddingHorizontal: space.small, gap: space.small },
});
