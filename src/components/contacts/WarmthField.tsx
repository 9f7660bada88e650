import type { ReactNode } from "react";
import { type Warmth, warmthLabels, WARMTHS } from "@/domain/contacts";
import { Field } from "@/ui/Field";
import type { ChoiceProps } from "@/ui/options";
import { Segments } from "@/ui/Segments";

const OPTIONS = WARMTHS.map((value) => ({
  value,
  label: String(value),
  detail: warmthLabels[value],
}));

export function WarmthField(props: Omit<ChoiceProps<Warmth>, "options">): ReactNode {
  return (
    <Field label={props.label}>
      <Segments {...props} options={OPTIONS} />
    </Field>
  );
}
