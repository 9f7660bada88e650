import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { type Day, dayOf, instantOn, noonOn } from "@/domain/days";
import { useToday } from "@/state/now";
import { useServices } from "@/state/ServicesProvider";
import { ChoicePill } from "@/ui/ChoicePill";
import { Row } from "@/ui/Layout";

interface Props<Value> {
  label: string;
  /** The days that take one tap. Null is no day. */
  presets: Value[];
  nameOf: (day: Value) => string;
  allowsFuture?: boolean;
  value: Value;
  onChange: (day: Value | Day) => void;
}

/** A few likely days, and any other from the system's picker. */
export function DayChoices<Value extends Day | null>(props: Props<Value>): ReactNode {
  const { label, presets, nameOf, allowsFuture, value, onChange } = props;
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const isOther = !presets.includes(value);
  const otherName = isOther ? nameOf(value) : "Another day…";

  function choose(day: Value): void {
    setIsPicking(false);
    onChange(day);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  return (
    <>
      <Row role="radiogroup" aria-label={label} gap="small" wrap>
        {presets.map((day) => (
          <ChoicePill
            key={nameOf(day)}
            role="radio"
            label={nameOf(day)}
            isChosen={day === value}
            onPress={() => choose(day)}
          />
        ))}
        <ChoicePill
          label={otherName}
          spokenLabel={`${label}: ${otherName}`}
          isChosen={isOther}
          onPress={togglePicker}
        />
      </Row>
      {isPicking && (
        <DatePicker
          label={label}
          mode="date"
          value={noonOn(value ?? today)}
          maximum={allowsFuture ? undefined : instantOn(today, 23, 59)}
          onChange={(picked) => onChange(dayOf(picked))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
