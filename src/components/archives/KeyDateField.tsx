import { type ReactNode, useState } from "react";
import { birthdayToDay, isBirthday } from "@/domain/birthdays";
import { dayToText } from "@/domain/days";
import { formatKeyDate, isYearOnly } from "@/domain/keyDates";
import { Checkbox } from "@/ui/Checkbox";
import { Column } from "@/ui/Layout";
import { TextField } from "@/ui/TextField";
import { DayField } from "../common/DayField";

interface Props {
  value: string;
  error: string | undefined;
  onChange: (date: string) => void;
}

export function KeyDateField({ value, error, onChange }: Props): ReactNode {
  const [yearOnly, setYearOnly] = useState(isYearOnly(value));
  // What was entered the other way, so that switching back restores it.
  const [setAside, putAside] = useState("");

  function switchWay(toYearOnly: boolean): void {
    setYearOnly(toYearOnly);
    putAside(value);
    onChange(setAside);
  }

  const day = isBirthday(value) ? birthdayToDay(value) : null;
  return (
    <Column gap="none">
      {yearOnly ? (
        <TextField
          label="Year"
          placeholder="1978"
          inputMode="numeric"
          value={value}
          error={error}
          onChangeText={onChange}
        />
      ) : (
        <DayField
          label="Date"
          allowsFuture
          value={day}
          text={day === null ? undefined : formatKeyDate(value)}
          error={error}
          onChange={(picked) => onChange(dayToText(picked))}
        />
      )}
      <Checkbox label="I only know the year" checked={yearOnly} onChange={switchWay} />
    </Column>
  );
}
