import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type Day, dayToText } from "@/domain/days";
import type { LookBack } from "@/domain/lookBack/lookBack";
import { periodTitle } from "@/domain/lookBack/periods";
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
  const { period, hasEarlier, dayWarmths } = lookBack;
  const today = useToday();
  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={`The ${period.length} before`}
          look="bare"
          repeats
          disabled={!hasEarlier}
          onPress={() => turnTo(period.first - 1)}
        />
        <Column grow>
          <Text variant="rowTitle" role="heading" centered>
            {periodTitle(period)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={`The ${period.length} after`}
          look="bare"
          repeats
          disabled={period.last >= today}
          onPress={() => turnTo(period.last + 1)}
        />
      </Row>
      {period.length === "month" ? (
        <MonthGrid month={period} dayWarmths={dayWarmths} />
      ) : (
        <YearGrid year={period} dayWarmths={dayWarmths} />
      )}
      <WarmthLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.small, paddingHorizontal: space.small, gap: space.small },
});
