import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import type { Day } from "@/domain/days";
import { lastInTouchFault, lastInTouchPresets } from "@/domain/lastInTouch";
import { formatShortDate } from "@/domain/wording";
import { useToday } from "@/state/now";
import { ChoicePill } from "@/ui/ChoicePill";
import { Field } from "@/ui/Field";
import { Row } from "@/ui/Layout";
import { PastDayPicker } from "../common/PastDayPicker";

const LABEL = "Last in touch";

interface Props {
  value: Day | null;
  onChange: (day: Day | null) => void;
}

/** It is optional, so a second tap on the chosen answer takes it back. */
export function LastInTouchField({ value, onChange }: Props): ReactNode {
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const presets = lastInTouchPresets(today, null);
  const isOther = value !== null && presets.every(({ daysAgo }) => today - daysAgo !== value);

  function choose(day: Day): void {
    setIsPicking(false);
    onChange(day === value ? null : day);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  return (
    <Field label={LABEL} error={value === null ? undefined : lastInTouchFault(value, today, null)}>
      <Row role="radiogroup" aria-label={LABEL} gap="small" wrap>
        {presets.map(({ label, daysAgo }) => (
          <ChoicePill
            key={label}
            role="radio"
            label={label}
            isChosen={value === today - daysAgo}
            onPress={() => choose(today - daysAgo)}
          />
        ))}
        <ChoicePill
          role="radio"
          label={isOther ? formatShortDate(value, today) : "Another day…"}
          isChosen={isOther}
          onPress={togglePicker}
        />
      </Row>
      {isPicking && (
        <PastDayPicker
          label={LABEL}
          value={value ?? today}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
