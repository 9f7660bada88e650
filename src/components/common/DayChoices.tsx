import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import type { Day } from "@/domain/days";
import { useToday } from "@/state/now";
import { ChoicePill } from "@/ui/ChoicePill";
import { Row } from "@/ui/Layout";
import { DayPicker } from "./DayPicker";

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
        <DayPicker
          label={label}
          value={value ?? today}
          allowsFuture={allowsFuture}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
