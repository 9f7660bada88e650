import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Archive } from "@/domain/archives";
import { anniversaryOf, formatKeyDate } from "@/domain/keyDates";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Column } from "@/ui/Layout";
import { Text } from "@/ui/Text";

/** Marks a day that the user asked to remember, on that day. */
export function DaysRemembered({ archive: { id, keyDates } }: { archive: Archive }): ReactNode {
  const today = useToday();
  const todays = keyDates.filter((one) => one.isRemembered && anniversaryOf(one.date, today));
  if (todays.length === 0) return null;
  return (
    <Card>
      {todays.map(({ label, date }) => (
        <Column key={label + date} gap="none">
          <Text variant="heading">{anniversaryOf(date, today)}</Text>
          <Text color="secondary">
            {label} · {formatKeyDate(date)}
          </Text>
        </Column>
      ))}
      <Button
        label="Write a few words"
        emphasis="quiet"
        onPress={() => router.navigate(`/archives/${id}/new-note`)}
      />
    </Card>
  );
}
