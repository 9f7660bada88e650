import type { ReactNode } from "react";
import { type Day, dayOf, instantOn, noonOn } from "@/domain/days";
import { useToday } from "@/state/now";
import { useServices } from "@/state/ServicesProvider";

interface Props {
  label: string;
  value: Day;
  allowsFuture?: boolean | undefined;
  onChange: (day: Day) => void;
  onClose: () => void;
}

/** The system's date picker, in whole days. It is open for as long as it is mounted. */
export function DayPicker({ value, allowsFuture, onChange, ...props }: Props): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  return (
    <DatePicker
      {...props}
      mode="date"
      value={noonOn(value)}
      maximum={allowsFuture ? undefined : instantOn(today, 23, 59)}
      onChange={(picked) => onChange(dayOf(picked))}
    />
  );
}
