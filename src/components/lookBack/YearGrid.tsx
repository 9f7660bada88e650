import { router } from "expo-router";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type Day, dayToText } from "@/domain/days";
import { describeDays, type LookBack } from "@/domain/lookBack/lookBack";
import { monthsOf, type Period, weeksOf } from "@/domain/lookBack/periods";
import { formatMonth, formatShortMonth } from "@/domain/wording";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { useColors } from "@/theme/themed";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props extends Pick<LookBack, "dayWarmths" | "firstContactDay"> {
  year: Period;
}

export function YearGrid({ year, dayWarmths, firstContactDay }: Props): ReactNode {
  const today = useToday();
  return (
    <View style={styles.months}>
      {monthsOf(year).map((month) => (
        <SmallMonth
          key={month.first}
          month={month}
          dayWarmths={dayWarmths}
          disabled={month.last < firstContactDay || month.first > today}
        />
      ))}
    </View>
  );
}

interface MonthProps extends Pick<LookBack, "dayWarmths"> {
  month: Period;
  disabled: boolean;
}

function SmallMonth({ month, dayWarmths, disabled }: MonthProps): ReactNode {
  const colors = useColors();

  function markFor(day: Day): StyleProp<ViewStyle> {
    const warmth = dayWarmths[day];
    return warmth
      ? { backgroundColor: colors[`warmth${warmth}`] }
      : [styles.emptyDay, { backgroundColor: colors.line }];
  }

  return (
    <Touchable
      aria-label={`${formatMonth(month.first)}, ${describeDays(month, dayWarmths)}`}
      disabled={disabled}
      onPress={() =>
        router.push({ pathname: "/look-back", params: { date: dayToText(month.first) } })
      }
      style={styles.month}
    >
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {formatShortMonth(month.first)}
      </Text>
      {weeksOf(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={[styles.day, day !== null && markFor(day)]} />
          ))}
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: space.small,
  },
  month: { width: "25%", justifyContent: "flex-start", gap: 2, paddingHorizontal: space.small },
  week: { flexDirection: "row", gap: 2 },
  day: { flex: 1, aspectRatio: 1, borderRadius: 3 },
  // Size tells it from a neutral day, whose colour is much the same.
  emptyDay: { transform: [{ scale: 0.5 }] },
});
