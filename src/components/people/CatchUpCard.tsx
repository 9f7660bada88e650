import { useRecyclingState } from "@shopify/flash-list";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { catchUpWith, type CaughtUp } from "@/actions/people/catchUpWith";
import { undoCatchUp } from "@/actions/people/undoCatchUp";
import type { Day } from "@/domain/days";
import { lastInTouchFault, lastInTouchPresets, nameLastInTouch } from "@/domain/lastInTouch";
import type { PersonEntry } from "@/domain/peopleList";
import { describeLastContact } from "@/domain/personWording";
import { formatShortDate } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { Button, TextButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ChoicePill } from "@/ui/ChoicePill";
import { FieldError } from "@/ui/Field";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { DayPicker } from "../common/DayPicker";
import { Avatar } from "./Avatar";

interface Props {
  person: PersonEntry;
  answer: CaughtUp | null;
  onAnswer: (personId: string, answer: CaughtUp | null) => void;
}

export const CatchUpCard = memo(function CatchUpCard({
  person,
  answer,
  onAnswer,
}: Props): ReactNode {
  const { label } = person;
  const today = useToday();
  const catchUp = useAction(catchUpWith);
  const takeBack = useAction(undoCatchUp);
  const [isPicking, setIsPicking] = useRecyclingState(false, [person.id, answer]);

  async function log(day: Day): Promise<void> {
    const outcome = await catchUp(person.id, day);
    if (outcome.ok) onAnswer(person.id, outcome.value);
  }

  async function undo(logged: CaughtUp): Promise<void> {
    if ((await takeBack(logged)).ok) onAnswer(person.id, null);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar person={person} size={40} />}
        title={label}
        detail={describeLastContact(person.lastContactDay, today)}
        trailing={
          !answer && (
            <IconButton
              icon={isPicking ? "close" : "calendar-outline"}
              label={`Another day, ${label}`}
              onPress={() => setIsPicking(!isPicking)}
            />
          )
        }
      />
      {answer && (
        <Row gap="small">
          <Icon name="checkmark-circle" color="active" />
          <Column grow>
            <Text variant="label">Logged for {formatShortDate(answer.contact.day, today)}</Text>
          </Column>
          <TextButton label="Undo" spokenLabel={`Undo, ${label}`} onPress={() => undo(answer)} />
        </Row>
      )}
      {!answer && isPicking && <AnotherDay after={person.lastContactDay} onLog={log} />}
      {!answer && !isPicking && (
        <Row gap="small" wrap>
          {lastInTouchPresets(today, person.lastContactDay).map((day) => (
            <ChoicePill
              key={day}
              label={nameLastInTouch(day, today)}
              spokenLabel={`${nameLastInTouch(day, today)}, ${label}`}
              onPress={() => log(day)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
});

interface AnotherDayProps {
  after: Day | null;
  onLog: (day: Day) => Promise<void>;
}

/** A wheel passes many days on its way, so the one that it stops on is logged by a button. */
function AnotherDay({ after, onLog }: AnotherDayProps): ReactNode {
  const today = useToday();
  const [day, setDay] = useState(today);
  const [isOpen, setIsOpen] = useState(true);
  const fault = lastInTouchFault(day, today, after);
  return (
    <Column gap="small">
      {isOpen && (
        <DayPicker
          label="Last in touch"
          value={day}
          onChange={setDay}
          onClose={() => setIsOpen(false)}
        />
      )}
      {fault !== undefined && <FieldError message={fault} />}
      <Row gap="small" wrap>
        {!isOpen && <Button label="Change day" emphasis="quiet" onPress={() => setIsOpen(true)} />}
        <Button
          label={`Log for ${formatShortDate(day, today)}`}
          icon="checkmark"
          emphasis="quiet"
          grow
          disabled={fault !== undefined}
          onPress={() => onLog(day)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.tiny, marginBottom: space.gap },
});
