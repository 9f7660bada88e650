import { type ReactNode, useState } from "react";
import { birthdayFromDay, birthdayToDay, formatBirthday, hasYear } from "@/domain/birthdays";
import type { Day } from "@/domain/days";
import { TextButton } from "@/ui/Button";
import { Checkbox } from "@/ui/Checkbox";
import { Column, Row } from "@/ui/Layout";
import { DayField } from "./DayField";

interface Props {
  label: string;
  /** `1990-03-14`, or `--03-14` without its year. */
  value: string | null;
  error?: string | undefined;
  onChange: (value: string | null) => void;
}

/** A date whose year may be unknown. It has no year until the user has picked one. */
export function YearOptionalField({ label, value, error, onChange }: Props): ReactNode {
  const [asksForYear, setAsksForYear] = useState(value === null || hasYear(value));
  // Remembered, so that ticking "I don't know the year" and unticking it loses nothing.
  const [withYear, setWithYear] = useState(asksForYear ? value : null);
  const day = value === null ? null : birthdayToDay(value);
  const lacksYear = asksForYear && value !== null && !hasYear(value);

  function pick(picked: Day | null): void {
    const date = picked === null ? null : birthdayFromDay(picked, asksForYear);
    setWithYear(asksForYear ? date : null);
    onChange(date);
  }

  function setYearUnknown(isUnknown: boolean): void {
    setAsksForYear(!isUnknown);
    if (day !== null) onChange(isUnknown ? birthdayFromDay(day, false) : (withYear ?? value));
  }

  return (
    <Column gap="none">
      <DayField
        label={label}
        value={day}
        text={value === null ? undefined : formatBirthday(value)}
        hint={lacksYear ? "Pick the date to give it a year." : undefined}
        error={error}
        allowsFuture={!asksForYear}
        onChange={pick}
      />
      <Row>
        <Column grow>
          <Checkbox
            label="I don’t know the year"
            checked={!asksForYear}
            onChange={setYearUnknown}
          />
        </Column>
        {value !== null && (
          <TextButton
            label="Clear"
            spokenLabel={`Clear ${label.toLowerCase()}`}
            onPress={() => pick(null)}
          />
        )}
      </Row>
    </Column>
  );
}
