import type { ReactNode } from "react";
import { type DateText, dayFromText, dayToText } from "@/domain/days";
import type { FieldProps } from "@/ui/Field";
import { DayField } from "./DayField";

interface Props extends FieldProps {
  value: DateText | null;
  onChange: (date: DateText) => void;
}

/** A calendar date, as it is stored. */
export function DateTextField({ value, onChange, ...field }: Props): ReactNode {
  return (
    <DayField
      {...field}
      value={value === null ? null : dayFromText(value)}
      onChange={(day) => onChange(dayToText(day))}
    />
  );
}
