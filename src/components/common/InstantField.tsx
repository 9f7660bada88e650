import type { ReactNode } from "react";
import { dayOf, instantForPickedDay } from "@/domain/days";
import { useServices } from "@/state/ServicesProvider";
import type { FieldProps } from "@/ui/Field";
import { DayField } from "./DayField";

interface Props extends FieldProps {
  value: Date | null;
  onChange: (instant: Date) => void;
}

/** When something happened. The user picks only the day. */
export function InstantField({ value, onChange, ...field }: Props): ReactNode {
  const { clock } = useServices();
  return (
    <DayField
      {...field}
      value={value && dayOf(value)}
      onChange={(day) => onChange(instantForPickedDay(day, clock.now()))}
    />
  );
}
