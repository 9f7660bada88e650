import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type PersonProfile, sinceLastContact } from "@/domain/peopleList";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Avatar } from "./Avatar";
import { StageChip } from "./StageChip";

export function PersonSummary({ person }: { person: PersonProfile }): ReactNode {
  const lastContact = sinceLastContact(person.lastContactDay, useToday());
  const inFarewell = person.stage === "farewell";
  return (
    <Card>
      <Row>
        <Avatar person={person} size={64} />
        <Column gap="tiny" grow style={styles.facts}>
          <StageChip stage={person.stage} />
          {!inFarewell && (
            <Text variant="caption">
              {lastContact ? `Last contact ${lastContact}` : "No contact yet"}
            </Text>
          )}
        </Column>
        {!inFarewell && (
          <Text variant="figure" aria-label={`Score ${person.score}`}>
            {person.score}
          </Text>
        )}
      </Row>
      <Row gap="small" wrap>
        <Button
          label="Log contact"
          icon="add"
          emphasis={inFarewell ? "quiet" : "primary"}
          grow
          onPress={() => router.navigate(`/people/${person.id}/log-contact`)}
        />
        <Button
          label="Change stage"
          emphasis="quiet"
          grow
          onPress={() => router.navigate(`/people/${person.id}/stage`)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: "flex-start" },
});
