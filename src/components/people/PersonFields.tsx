import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import {
  type PersonDetails,
  type PersonInput,
  relationshipLabels,
  REMINDER_DAYS,
  stageLabels,
} from "@/domain/people";
import { FormText } from "@/ui/FormText";
import { optionsOf } from "@/ui/options";
import { SelectField } from "@/ui/SelectField";
import { BirthdayField } from "./BirthdayField";

interface Props {
  control: Control<PersonInput, unknown, PersonDetails>;
}

export function PersonFields({ control }: Props): ReactNode {
  return (
    <>
      <FormText
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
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
      <FormText
        control={control}
        name="reminderDays"
        label="Remind me after (days)"
        hint={`How long without contact is too long? From ${REMINDER_DAYS.min} to ${REMINDER_DAYS.max}.`}
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="birthday"
        render={({ field, fieldState }) => (
          <BirthdayField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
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
