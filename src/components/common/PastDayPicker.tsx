import type { ReactNode } from "react";
import { type Day, dayOf, instantOn, noonOn } from "@/domain/days";
import { useToday } from "@/state/now";
import { useServices } from "@/state/ServicesProvider";

interface Props {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
  onClose: () => void;
}

/** The system's date picker, for a day up to today. It is open for as long as it is mounted. */
export function PastDayPicker({ value, onChange, ...props }: Props): ReactNode {
  const { DatePicker } = useServices();
  return (
    <DatePicker
      {...props}
      mode="date"
      value={noonOn(value)}
      maximum={instantOn(useToday(), 23, 59)}
      onChange={(picked) => onChange(dayOf(picked))}
    />
  );
}
