import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Stage, stageLabels } from "@/domain/people";
import type { Summary } from "@/domain/reports/summary";
import { describeTrend } from "@/domain/reports/trend";
import { filterPeople } from "@/state/peopleView";
import { space } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Dot } from "@/ui/Chip";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { Sparkline } from "./Sparkline";

export function AverageCard({ summary }: { summary: Summary }): ReactNode {
  const { average, changeInWords, averageTrend, stageCounts } = summary;
  return (
    <Card>
      {average !== null && (
        <Column gap="none">
          <Row style={styles.spread}>
            <Text variant="overline">Average score</Text>
            <View accessible role="img" aria-label={`Average. ${describeTrend(averageTrend)}`}>
              <Sparkline trend={averageTrend} color="text" />
            </View>
          </Row>
          <Row gap="none" wrap style={styles.figure}>
            <Text variant="figure">{average}</Text>
            <Text variant="caption">{changeInWords}</Text>
          </Row>
        </Column>
      )}
      <Row gap="none" wrap style={styles.spread}>
        {stageCounts.map(({ stage, count }) => (
          <Touchable
            key={stage}
            aria-label={`${stageLabels[stage]}: ${count}`}
            onPress={() => showPeopleAt(stage)}
          >
            <Row gap="tiny">
              <Dot color={stage} />
              <Text variant="rowTitle">{count}</Text>
            </Row>
            <Text variant="caption">{stageLabels[stage]}</Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

function showPeopleAt(stage: Stage): void {
  filterPeople(stage);
  router.navigate("/");
}

const styles = StyleSheet.create({
  figure: { columnGap: space.gap },
  spread: { justifyContent: "space-between", columnGap: space.gap, rowGap: space.tiny },
});
