import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { hidePattern, showPatternAgain } from "@/actions/reports/hidePattern";
import type { CirclePattern } from "@/domain/reports/circle/pattern";
import { warmthWord } from "@/domain/reports/phrases";
import { formatNumber, formatTenths } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { space } from "@/theme/metrics";
import { TextButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Bar, WarmthBar } from "./Bar";
import { HideButton } from "./HideButton";

interface Props {
  pattern: CirclePattern;
}

export function PatternCard({ pattern, children }: Props & { children?: ReactNode }): ReactNode {
  return (
    <Card>
      <Column gap="none">
        <Text variant="heading">{pattern.title}</Text>
        <Text variant="caption">{pattern.evidence}</Text>
      </Column>
      <Evidence pattern={pattern} />
      {children}
    </Card>
  );
}

export function PatternActions({ pattern: { kind, title } }: Props): ReactNode {
  const hide = useAction(hidePattern);
  const showAgain = useAction(showPatternAgain);
  return (
    <Row style={styles.actions}>
      <TextButton
        label="See who"
        spokenLabel={`See who: ${title}`}
        color="text"
        onPress={() => router.navigate(`/patterns/${kind}`)}
      />
      <HideButton title={title} hide={() => hide(kind)} undo={() => showAgain(kind)} />
    </Row>
  );
}

function Evidence({ pattern: { measure, figures } }: Props): ReactNode {
  const isWarmth = measure === "warmth";
  const format = isWarmth ? formatTenths : formatNumber;
  const largest = Math.max(...figures.map(({ value }) => value));
  const spoken = figures.map(({ label, value }) =>
    isWarmth ? `${label}: ${warmthWord(value)}, ${format(value)}` : `${label}: ${format(value)}`,
  );
  // Three columns, so that the bars begin and end together whatever the size of the text.
  return (
    <Row accessible role="img" aria-label={spoken.join(". ")} style={styles.evidence}>
      <Column gap="small">
        {figures.map(({ label }) => (
          <Text key={label} color="secondary">
            {label}
          </Text>
        ))}
      </Column>
      <Column gap="small" grow>
        {figures.map(({ label, value }) => (
          <View key={label} style={styles.barCell}>
            {isWarmth ? (
              <WarmthBar mean={value} />
            ) : (
              <Bar share={value / largest} color="distant" />
            )}
          </View>
        ))}
      </Column>
      <Column gap="small" style={styles.values}>
        {figures.map(({ label, value }) => (
          <Text key={label} variant="button">
            {format(value)}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  evidence: { alignItems: "stretch" },
  barCell: { flex: 1, justifyContent: "center" },
  values: { alignItems: "flex-end" },
  actions: { justifyContent: "space-between", marginVertical: -space.small },
});
