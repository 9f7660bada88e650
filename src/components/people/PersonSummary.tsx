import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { dayOf } from "@/domain/days";
import type { PersonProfile } from "@/domain/peopleList";
import { birthdayToday, describeLastContact, describeOverdue } from "@/domain/personWording";
import { isDue } from "@/domain/reminders";
import { useSnooze } from "@/hooks/reminders";
import { useHasRoom } from "@/hooks/useHasRoom";
import { useNow } from "@/state/now";
import { space } from "@/theme/metrics";
import { TextButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { Avatar } from "./Avatar";
import { BirthdayLine } from "./BirthdayLine";
import { ContactButtons } from "./ContactButtons";
import { PersonScore } from "./PersonScore";
import { StageChip } from "./StageChip";

interface Props {
  person: PersonProfile;
}

// Between face and ring, a line needs this wide a screen, and more with its text button beside it.
const ONE_ROW_WIDTH = 240;
const ROOMY_WIDTH = 390;

/** The header of a person's page. For someone at rest, nothing in it urges contact. */
export function PersonSummary({ person }: Props): ReactNode {
  const { id, rest, reminder, lastContactDay } = person;
  const now = useNow();
  const today = dayOf(now);
  const snooze = useSnooze();
  const isRoomy = useHasRoom(ROOMY_WIDTH);
  const isOneRow = useHasRoom(ONE_ROW_WIDTH);
  const due = isDue(reminder, now);
  const standing = due
    ? describeOverdue(reminder, today)
    : describeLastContact(lastContactDay, today);
  const birthday = birthdayToday(person, today);

  const stageButton = (
    <TextButton label="Change stage" onPress={() => router.navigate(`/people/${id}/stage`)} />
  );
  const snoozeButton = due && <TextButton label="Snooze" onPress={() => snooze(id)} />;
  const lines = (
    <Column gap={isRoomy ? "none" : "tiny"} grow={isOneRow}>
      <Row gap="small">
        <StageChip stage={person.stage} />
        {isRoomy && stageButton}
      </Row>
      {rest !== "farewell" && (
        <Row gap="small" style={isRoomy && due && styles.tucked}>
          <Text variant="caption">{standing}</Text>
          {isRoomy && snoozeButton}
        </Row>
      )}
      {rest === "space" && <Text variant="caption">You are taking some space</Text>}
    </Column>
  );

  return (
    <Card>
      <Row gap="small" style={styles.spread}>
        <Face person={person} />
        {isOneRow && lines}
        {rest !== "farewell" && <Health person={person} />}
      </Row>
      {!isOneRow && lines}
      {birthday !== null && <BirthdayLine text={birthday} />}
      <ContactButtons person={person} />
      {!isRoomy && (
        <Row gap="none" wrap style={[styles.links, styles.tucked]}>
          {stageButton}
          {snoozeButton}
        </Row>
      )}
    </Card>
  );
}

function Face({ person }: Props): ReactNode {
  const { coverPhotoId } = person;
  const avatar = <Avatar person={person} size={56} />;
  if (coverPhotoId === null) return avatar;
  return (
    <Touchable aria-label="Cover photo" onPress={() => router.navigate(`/photos/${coverPhotoId}`)}>
      {avatar}
    </Touchable>
  );
}

function Health({ person }: Props): ReactNode {
  return (
    <Touchable
      aria-label={`Score ${person.score}`}
      accessibilityHint="Opens their health report"
      onPress={() => router.navigate(`/people/${person.id}/report`)}
      style={styles.health}
    >
      <PersonScore person={person} size={56} />
      <Row gap="none">
        <Text variant="caption">Health</Text>
        <Icon name="chevron-forward" size={12} color="caption" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: "space-between" },
  links: { justifyContent: "space-evenly", columnGap: space.card },
  // A text button is far taller than its words, and two lines of them would drift apart.
  tucked: { marginVertical: -space.small },
  health: { alignItems: "center", gap: 2 },
});
