import type { ReactNode } from "react";
import { ChoicePill } from "./ChoicePill";
import { Row } from "./Layout";
import type { ChoiceProps } from "./options";

/** Pills that wrap, so that every one can be read. A value that is not among them chooses none. */
export function PillChoices<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="small" wrap>
      {options.map((option) => (
        <ChoicePill
          key={option.value}
          role="radio"
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
