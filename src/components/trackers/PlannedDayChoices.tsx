import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { type Day, dayOf, noonOn } from "@/domain/days";
import { plannedLabel } from "@/domain/itemWording";
import { useToday } from "@/state/now";
import { useServices } from "@/state/ServicesProvider";
import { ChoicePill } from "@/ui/ChoicePill";
import { Row } from "@/ui/Layout";

interface Props {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
}

/** No day, one of the nearest, or any other from the system's picker. */
export function PlannedDayChoices({ label, value, onChange }: Props): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const nearest = [null, today, today + 1];
  const nameOf = (day: Day | null): string => (day === null ? "No day" : plannedLabel(day, today));
  const isOther = !nearest.includes(value);
  const otherName = isOther ? nameOf(value) : "Another day…";

  function choose(day: Day | null): void {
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
        {nearest.map((day) => (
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
          onChange={(picked) => onChange(dayOf(picked))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
