import { type ReactNode, useState } from "react";
import { birthdayFromDay, birthdayToDay } from "@/domain/birthdays";
import { formatKeyDate, narrowedTo, type Precision, precisionOf } from "@/domain/keyDates";
import { Column } from "@/ui/Layout";
import { PillChoices } from "@/ui/PillChoices";
import { TextField } from "@/ui/TextField";
import { DayField } from "../common/DayField";

const LABELS: Record<Precision, string> = {
  date: "Full date",
  year: "Year only",
  yearless: "No year",
};

interface Props {
  /** The ways in which it can be dated. An empty field starts on the first. */
  ways: [Precision, ...Precision[]];
  value: string;
  error: string | undefined;
  allowsFuture?: boolean;
  onChange: (date: string) => void;
}

/** A date, as exactly as the user knows it. */
export function DayOrYearField({
  ways,
  value,
  error,
  allowsFuture = false,
  onChange,
}: Props): ReactNode {
  const [way, setWay] = useState(value === "" ? ways[0] : precisionOf(value));
  // What was entered each other way, so that switching back restores it.
  const [entered, setEntered] = useState({ date: "", year: "", yearless: "" });

  function switchTo(next: Precision): void {
    if (next === way) return;
    setWay(next);
    setEntered({ ...entered, [way]: value });
    onChange(narrowedTo(next, value) ?? entered[next]);
  }

  return (
    <Column>
      <PillChoices
        label="How it is dated"
        options={ways.map((one) => ({ value: one, label: LABELS[one] }))}
        value={way}
        onChange={switchTo}
      />
      {way === "year" ? (
        <TextField
          label="Year"
          placeholder="Such as 1978"
          inputMode="numeric"
          value={value}
          error={error}
          onChangeText={onChange}
        />
      ) : (
        <DayField
          label="Date"
          value={value === "" ? null : birthdayToDay(value)}
          text={value === "" ? undefined : formatKeyDate(value)}
          error={error}
          allowsFuture={allowsFuture}
          onChange={(day) => onChange(birthdayFromDay(day, way === "date"))}
        />
      )}
    </Column>
  );
}
