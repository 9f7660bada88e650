import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { plannedLabel } from "@/domain/itemWording";
import type { NextTime } from "@/domain/nextTime";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { Field, useFieldStyles } from "@/ui/Field";
import { Column, Row } from "@/ui/Layout";
import { TextBox } from "@/ui/TextField";
import { Touchable } from "@/ui/Touchable";
import { DayChip } from "./DayChip";
import { NotificationsOff } from "./NotificationsOff";
import { PlannedDayChoices } from "./PlannedDayChoices";

const LABEL = "Something to ask next time";

interface Props {
  value: NextTime;
  error?: string | undefined;
  onChange: (value: NextTime) => void;
}

export function NextTimeField({ value, error, onChange }: Props): ReactNode {
  const today = useToday();
  const field = useFieldStyles();
  const [showsDays, setShowsDays] = useState(false);
  const day = value.plannedOn === null ? null : plannedLabel(value.plannedOn, today);

  function toggleDays(): void {
    Keyboard.dismiss();
    setShowsDays(!showsDays);
  }

  return (
    <Field label={LABEL} error={error}>
      <Column gap="small">
        <Row gap="none" wrap style={[field.box, Boolean(error) && field.faulty, styles.box]}>
          <Column gap="tiny" style={styles.words}>
            <TextBox
              label={LABEL}
              placeholder="How the trip went"
              value={value.text}
              onChangeText={(text) => onChange({ ...value, text })}
              multiline
              submitBehavior="blurAndSubmit"
              enterKeyHint="done"
              style={styles.input}
            />
          </Column>
          <Touchable
            aria-label={day ? `When to ask: ${day}` : "Add a day"}
            aria-expanded={showsDays}
            onPress={toggleDays}
            style={styles.day}
          >
            <DayChip label={day ?? "Add a day"} />
          </Touchable>
        </Row>
        {showsDays && (
          <PlannedDayChoices
            label="Day to ask"
            value={value.plannedOn}
            onChange={(plannedOn) => onChange({ ...value, plannedOn })}
          />
        )}
        {day !== null && <NotificationsOff />}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 0, paddingHorizontal: 0 },
  words: { flexGrow: 1, flexBasis: 190 },
  day: { marginHorizontal: space.gap },
  input: { borderWidth: 0, backgroundColor: "transparent" },
});
