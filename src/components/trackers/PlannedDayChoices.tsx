import type { ReactNode } from "react";
import type { Day } from "@/domain/days";
import { plannedLabel } from "@/domain/itemWording";
import { useToday } from "@/state/now";
import { DayChoices } from "../common/DayChoices";

interface Props {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
}

export function PlannedDayChoices(props: Props): ReactNode {
  const today = useToday();
  const nameOf = (day: Day | null): string => (day === null ? "No day" : plannedLabel(day, today));
  return <DayChoices {...props} presets={[null, today, today + 1]} nameOf={nameOf} allowsFuture />;
}
