import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { dayOf } from "@/domain/days";
import { stageLabels } from "@/domain/people";
import { type ListedPerson, sinceLastContact } from "@/domain/peopleList";
import { isDue, isPaused } from "@/domain/reminders";
import { capitalized } from "@/domain/wording";
import { useNow } from "@/state/now";
import { space } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { Avatar } from "./Avatar";
import { StageChip } from "./StageChip";

export function PersonRow({ person }: { person: ListedPerson }): ReactNode {
  const now = useNow();
  const due = isDue(person.reminder, now);
  const hasScore = person.stage !== "farewell";
  const lastContact = sinceLastContact(person.lastContactDay, dayOf(now)) ?? "No contact yet";
  const status = isPaused(person.reminder) ? "Reminders paused" : capitalized(lastContact);
  const spoken = [
    person.name,
    due && "Due",
    stageLabels[person.stage],
    status,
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
          <Row gap="small">
            <Text variant="rowTitle" numberOfLines={2}>
              {person.name}
            </Text>
            {due && <Chip label="Due" strong />}
          </Row>
          <Row gap="tiny" wrap style={styles.status}>
            <StageChip stage={person.stage} />
            <Text variant="caption">{status}</Text>
          </Row>
        </Column>
        {hasScore && <Text variant="heading">{person.score}</Text>}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: space.gap },
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: space.gap,
    paddingBottom: space.gap,
  },
  status: { columnGap: space.small },
});
