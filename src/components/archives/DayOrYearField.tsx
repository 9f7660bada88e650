import { type ReactNode, useState } from "react";
import { isYearOnly } from "@/domain/keyDates";
import { Checkbox } from "@/ui/Checkbox";
import { Column } from "@/ui/Layout";
import { TextField } from "@/ui/TextField";

interface Props {
  value: string;
  error: string | undefined;
  onChange: (date: string) => void;
  /** The field that picks a day. */
  children: ReactNode;
}

export function DayOrYearField({ value, error, onChange, children }: Props): ReactNode {
  const [yearOnly, setYearOnly] = useState(isYearOnly(value));
  // What was entered the other way, so that switching back restores it.
  const [setAside, putAside] = useState("");

  function switchWay(toYearOnly: boolean): void {
    setYearOnly(toYearOnly);
    putAside(value);
    onChange(setAside);
  }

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
        children
      )}
      <Checkbox label="I only know the year" checked={yearOnly} onChange={switchWay} />
    </Column>
  );
}
