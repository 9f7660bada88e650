import type { ReactNode } from "react";
import { type Day, dayOf, instantOn, noonOn } from "@/domain/days";
import { formatFullDate } from "@/domain/wording";
import { useToday } from "@/state/now";
import type { FieldProps } from "@/ui/Field";
import { PickerField } from "./PickerField";

interface Props extends FieldProps {
  value: Day | null;
  /** The value in words, where the full date would be wrong. */
  text?: string | undefined;
  allowsFuture?: boolean;
  onChange: (day: Day) => void;
}

export function DayField({ value, text, allowsFuture, onChange, ...field }: Props): ReactNode {
  const today = useToday();
  return (
    <PickerField
      {...field}
      mode="date"
      text={text ?? describe(value, today)}
      // Noon, because Hermes gives past years today's UTC offset, which can move a midnight.
      value={noonOn(value ?? today)}
      maximum={allowsFuture ? undefined : instantOn(today, 23, 59)}
      onChange={(picked) => onChange(dayOf(picked))}
    />
  );
}

function describe(day: Day | null, today: Day): string {
  if (day === null) return "Not set";
  return day === today ? "Today" : formatFullDate(day);
}
