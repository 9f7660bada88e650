import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import { type ContactDetails, contactKindLabels, warmthLabels, WARMTHS } from "@/domain/contacts";
import { Field } from "@/ui/Field";
import { FormText } from "@/ui/FormText";
import { optionsOf } from "@/ui/options";
import { Segments } from "@/ui/Segments";
import { SelectField } from "@/ui/SelectField";
import { DayField } from "../common/DayField";

const KINDS = optionsOf(contactKindLabels);
const WARMTH_OPTIONS = WARMTHS.map((value) => ({
  value,
  label: String(value),
  detail: warmthLabels[value],
}));

export function ContactFields({
  control,
}: {
  control: Control<ContactDetails, unknown, ContactDetails>;
}): ReactNode {
  return (
    <>
      <Controller
        control={control}
        name="day"
        render={({ field, fieldState }) => (
          <DayField
            label="Date"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SelectField label="Kind" options={KINDS} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="warmth"
        render={({ field }) => (
          <Field label="How did it feel?">
            <Segments
              label="How did it feel?"
              options={WARMTH_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormText
        control={control}
        name="note"
        label="Note"
        placeholder="What you talked about"
        multiline
      />
    </>
  );
}
