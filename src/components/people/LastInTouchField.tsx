import type { ReactNode } from "react";
import type { Day } from "@/domain/days";
import { lastInTouchFault, lastInTouchPresets, nameLastInTouch } from "@/domain/lastInTouch";
import { useToday } from "@/state/now";
import { Field } from "@/ui/Field";
import { DayChoices } from "../common/DayChoices";

const LABEL = "Last in touch";

interface Props {
  value: Day | null;
  onChange: (day: Day | null) => void;
}

export function LastInTouchField({ value, onChange }: Props): ReactNode {
  const today = useToday();
  return (
    <Field label={LABEL} error={value === null ? undefined : lastInTouchFault(value, today, null)}>
      <DayChoices<Day | null>
        label={LABEL}
        presets={[...lastInTouchPresets(today, null), null]}
        nameOf={(day) => (day === null ? "Not sure" : nameLastInTouch(day, today))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
