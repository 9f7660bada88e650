import { type ReactNode, useState } from "react";
import {
  type Birthday,
  birthdayFromDay,
  birthdayToDay,
  formatBirthday,
  hasYear,
} from "@/domain/birthdays";
import type { Day } from "@/domain/days";
import { TextButton } from "@/ui/Button";
import { Checkbox } from "@/ui/Checkbox";
import { Column, Row } from "@/ui/Layout";
import { DayField } from "../common/DayField";

interface Props {
  value: Birthday | null;
  error: string | undefined;
  onChange: (birthday: Birthday | null) => void;
}

export function BirthdayField({ value, error, onChange }: Props): ReactNode {
  // Remembered, so that ticking "I don't know the year" and unticking it loses nothing.
  const [day, setDay] = useState(value === null ? null : birthdayToDay(value));
  const [yearIsKnown, setYearIsKnown] = useState(value === null || hasYear(value));

  function change(nextDay: Day | null, nextYearIsKnown: boolean): void {
    setDay(nextDay);
    setYearIsKnown(nextYearIsKnown);
    onChange(nextDay === null ? null : birthdayFromDay(nextDay, nextYearIsKnown));
  }

  return (
    <Column gap="none">
      <DayField
        label="Birthday"
        value={day}
        text={value === null ? undefined : formatBirthday(value)}
        error={error}
        allowsFuture={!yearIsKnown}
        onChange={(picked) => change(picked, yearIsKnown)}
      />
      <Row>
        <Column grow>
          <Checkbox
            label="I don’t know the year"
            checked={!yearIsKnown}
            onChange={(unknown) => change(day, !unknown)}
          />
        </Column>
        {day !== null && (
          <TextButton
            label="Clear"
            spokenLabel="Clear birthday"
            onPress={() => change(null, yearIsKnown)}
          />
        )}
      </Row>
    </Column>
  );
}
