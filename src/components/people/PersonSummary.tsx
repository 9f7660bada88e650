import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { dayOf } from "@/domain/days";
import type { PersonProfile } from "@/domain/peopleList";
import { birthdayToday, describeLastContact, describeOverdue } from "@/domain/personWording";
import { isDue } from "@/domain/reminders";
import { useSnooze } from "@/hooks/reminders";
import { useReachOut } from "@/hooks/useReachOut";
import { useNow, useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { Button, TextButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { Avatar } from "./Avatar";
import { BirthdayLine } from "./BirthdayLine";
import { PersonScore } from "./PersonScore";
import { StageChip } from "./StageChip";

interface Props {
  person: PersonProfile;
}

/** The header of a person's page. For someone at rest, nothing in it urges contact. */
export function PersonSummary({ person }: Props): ReactNode {
  const { id, phone, rest } = person;
  const reachOut = useReachOut(person);
  const birthday = birthdayToday(person, useToday());
  return (
    <Card>
      <Row gap="small">
        <Avatar person={person} size={56} />
        <Column gap="none" grow>
          <Row gap="none" wrap style={styles.line}>
            <StageChip stage={person.stage} />
            <TextButton
              label="Change stage"
              onPress={() => router.navigate(`/people/${id}/stage`)}
            />
          </Row>
          {rest !== "farewell" && <Standing person={person} />}
        </Column>
        {rest !== "farewell" && <Health person={person} />}
      </Row>
      {birthday !== null && <BirthdayLine text={birthday} />}
      <Row gap="small" wrap>
        <Button
          label="Log contact"
          icon="add"
          emphasis={rest === null ? "primary" : "quiet"}
          grow
          onPress={() => router.navigate(`/people/${id}/log-contact`)}
        />
        {phone !== "" && rest === null && (
          <Row gap="small">
            <IconButton icon="call-outline" label="Call" onPress={() => reachOut("call")} />
            <IconButton
              icon="chatbubble-outline"
              label="Message"
              onPress={() => reachOut("message")}
            />
          </Row>
        )}
      </Row>
    </Card>
  );
}

function Standing({ person: { id, reminder, rest, lastContactDay } }: Props): ReactNode {
  const now = useNow();
  const snooze = useSnooze();
  if (isDue(reminder, now)) {
    return (
      <Row gap="none" wrap style={[styles.line, styles.tucked]}>
        <Text variant="caption">{describeOverdue(reminder, dayOf(now))}</Text>
        <TextButton label="Snooze" onPress={() => snooze(id)} />
      </Row>
    );
  }
  return (
    <>
      <Text variant="caption">{describeLastContact(lastContactDay, dayOf(now))}</Text>
      {rest === "space" && <Text variant="caption">You are taking some space</Text>}
    </>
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
  line: { columnGap: space.small },
  // A text button is far taller than its words, and two lines of them would drift apart.
  tucked: { marginVertical: -space.small },
  health: { alignItems: "center", gap: 2 },
});
