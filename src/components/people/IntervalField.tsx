import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { type PersonDetails, type PersonInput, REMINDER_DAYS } from "@/domain/people";
import { readWholeNumber } from "@/domain/text";
import { Field } from "@/ui/Field";
import { Column } from "@/ui/Layout";
import { PillChoices } from "@/ui/PillChoices";
import { TextBox } from "@/ui/TextField";

const LABEL = "Remind me after (days)";
const PRESETS = [
  { value: 7, label: "Week" },
  { value: 14, label: "2 weeks" },
  { value: 30, label: "Month" },
  { value: 90, label: "3 months" },
];

interface Props {
  control: Control<PersonInput, unknown, PersonDetails>;
  /** The interval that their chart is drawn with, if they have one. */
  chartedDays: number | undefined;
}

export function IntervalField({ control, chartedDays }: Props): ReactNode {
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control, name: "reminderDays" });
  const days = readWholeNumber(String(value));
  const hint =
    chartedDays === undefined || chartedDays === days
      ? `How long without contact is too long? From ${REMINDER_DAYS.min} to ${REMINDER_DAYS.max}.`
      : "A new interval changes their score, and redraws their whole chart.";
  return (
    <Field label={LABEL} hint={hint} error={error?.message}>
      <Column gap="small">
        <TextBox
          ref={ref}
          label={LABEL}
          inputMode="numeric"
          value={String(value)}
          isFaulty={error !== undefined}
          onChangeText={onChange}
        />
        <PillChoices
          label="Usual intervals"
          options={PRESETS}
          value={days}
          onChange={(preset) => onChange(String(preset))}
        />
      </Column>
    </Field>
  );
}
