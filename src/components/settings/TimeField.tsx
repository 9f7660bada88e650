import type { ReactNode } from "react";
import { instantOn } from "@/domain/days";
import { formatTimeOfDay, minutesIntoDay, type TimeOfDay, timeOfDayAt } from "@/domain/quietHours";
import { useIs24Hours, useToday } from "@/state/now";
import { PickerField } from "../common/PickerField";

interface Props {
  label: string;
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeField({ label, value, onChange }: Props): ReactNode {
  return (
    <PickerField
      label={label}
      mode="time"
      text={formatTimeOfDay(value, useIs24Hours())}
      value={instantOn(useToday(), 0, minutesIntoDay(value))}
      onChange={(picked) => onChange(timeOfDayAt(picked))}
    />
  );
}
