import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import {
  type PersonDetails,
  type PersonInput,
  relationshipLabels,
  stageLabels,
} from "@/domain/people";
import { FormText } from "@/ui/FormText";
import { optionsOf } from "@/ui/options";
import { SelectField } from "@/ui/SelectField";
import { YearOptionalField } from "../common/YearOptionalField";
import { IntervalField } from "./IntervalField";

interface Props {
  control: Control<PersonInput, unknown, PersonDetails>;
  focusesName?: boolean;
  /** The interval that their chart is drawn with, if they have one. */
  chartedDays?: number | undefined;
  /** Follows the name, where the keyboard does not cover it. */
  children?: ReactNode;
}

export function PersonFields({ control, focusesName, chartedDays, children }: Props): ReactNode {
  return (
    <>
      <FormText
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={focusesName}
      />
      {children}
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SelectField
            label="Relationship"
            options={optionsOf(relationshipLabels)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="stage"
        render={({ field }) => (
          <SelectField
            label="Stage"
            options={optionsOf(stageLabels)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <IntervalField control={control} chartedDays={chartedDays} />
      <Controller
        control={control}
        name="birthday"
        render={({ field, fieldState }) => (
          <YearOptionalField
            label="Birthday"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormText
        control={control}
        name="phone"
        label="Phone number"
        hint="Optional. It adds Call and Message to their page."
        inputMode="tel"
        autoComplete="off"
      />
      <FormText
        control={control}
        name="notes"
        label="Notes"
        placeholder="What you want to remember about them"
        multiline
      />
    </>
  );
}
