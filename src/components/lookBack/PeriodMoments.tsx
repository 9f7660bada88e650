import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Moment } from "@/domain/reports/moments";
import { someNames } from "@/domain/reports/names";
import { formatMonthDay } from "@/domain/wording";
import { Card } from "@/ui/Card";
import { Quote } from "@/ui/Quote";
import { Section } from "@/ui/Section";
import { Touchable } from "@/ui/Touchable";

export function PeriodMoments({ moments }: { moments: Moment[] }): ReactNode {
  if (moments.length === 0) return null;
  return (
    <Section title="Moments">
      <Card>
        {moments.map(({ source, id, day, words, names }) => (
          <Touchable
            key={id}
            onPress={() => router.navigate(source === "item" ? `/items/${id}` : `/contacts/${id}`)}
          >
            <Quote
              words={words}
              lines={5}
              source={[someNames(names), formatMonthDay(day)].filter(Boolean).join(" · ")}
            />
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}
