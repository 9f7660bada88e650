import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { stageLabels } from "@/domain/people";
import type { PersonEntry } from "@/domain/peopleList";
import { birthdayToday, rowStatus } from "@/domain/personWording";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { Avatar } from "./Avatar";
import { BirthdayLine } from "./BirthdayLine";
import { PersonScore } from "./PersonScore";
import { StageChip } from "./StageChip";

export const PersonRow = memo(function PersonRow({ person }: { person: PersonEntry }): ReactNode {
  const { label, isDue } = person;
  const today = useToday();
  const hasScore = person.rest !== "farewell";
  const status = rowStatus(person, today);
  const birthday = birthdayToday(person, today);
  const spoken = [
    label,
    isDue && "Due",
    birthday,
    stageLabels[person.stage],
    ...status,
    hasScore && `score ${person.score}`,
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/people/${person.id}`)}
      style={styles.spaced}
    >
      <Card style={styles.card}>
        <Avatar person={person} size={48} />
        <Column gap="tiny" grow>
          <Row gap="tiny" wrap style={styles.line}>
            <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
              {label}
            </Text>
            {isDue && <Chip label="Due" strong />}
          </Row>
          <Row gap="tiny" wrap style={styles.line}>
            <StageChip stage={person.stage} />
            {status.map((text) => (
              <Text key={text} variant="caption">
                {text}
              </Text>
            ))}
          </Row>
          {birthday !== null && <BirthdayLine text={birthday} />}
        </Column>
        {hasScore && <PersonScore person={person} size={44} />}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  spaced: { marginBottom: space.gap },
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: space.gap,
    paddingBottom: space.gap,
  },
  // Otherwise one long word keeps its whole width, and pushes the badge over the score.
  name: { minWidth: 0 },
  line: { columnGap: space.small },
});
