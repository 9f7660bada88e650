import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Warmth, warmthLabels } from "@/domain/contacts";
import { type Day, dayToText } from "@/domain/days";
import type { DayWarmths } from "@/domain/lookBack/lookBack";
import { dateInMonth, daysOfWeek, type Period, weeksOf } from "@/domain/lookBack/periods";
import { formatNumber, formatWeekdayDate, formatWeekdayLetter } from "@/domain/wording";
import { radius, touchSize } from "@/theme/metrics";
import { useColors } from "@/theme/themed";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

// Seven columns have to fit, whatever the phone's text size.
const DATE_GROWTH = 1.4;

export function MonthGrid({
  month,
  dayWarmths,
}: {
  month: Period;
  dayWarmths: DayWarmths;
}): ReactNode {
  return (
    <View>
      <Row gap="none" aria-hidden>
        {daysOfWeek(month.first).map((day) => (
          <Text
            key={day}
            variant="caption"
            centered
            maxFontSizeMultiplier={DATE_GROWTH}
            style={styles.weekday}
          >
            {formatWeekdayLetter(day)}
          </Text>
        ))}
      </Row>
      {weeksOf(month).map((week, row) => (
        <Row key={row} gap="none">
          {week.map((day, column) =>
            day === null ? (
              <View key={column} style={styles.cell} />
            ) : (
              <DayCell key={column} day={day} warmth={dayWarmths[day]} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

function DayCell({ day, warmth }: { day: Day; warmth: Warmth | undefined }): ReactNode {
  const colors = useColors();
  const date = formatNumber(dateInMonth(day));
  if (!warmth) {
    return (
      <View aria-hidden style={styles.cell}>
        <Text variant="caption" maxFontSizeMultiplier={DATE_GROWTH}>
          {date}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${formatWeekdayDate(day)}, ${warmthLabels[warmth]}`}
      onPress={() =>
        router.navigate({ pathname: "/look-back/day", params: { date: dayToText(day) } })
      }
      style={styles.cell}
    >
      <View style={[styles.disc, { backgroundColor: colors[`warmth${warmth}`] }]}>
        <Text variant="link" color="onPastel" maxFontSizeMultiplier={DATE_GROWTH}>
          {date}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: touchSize,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
