import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import { type Namesake, tellApart } from "@/domain/namesakes";
import { compareNames } from "@/domain/text";
import { type TrackerDetails, trackerKindLabels, trackerKindMeanings } from "@/domain/trackers";
import { usePeople } from "@/hooks/people";
import { ChoiceList } from "@/ui/ChoiceList";
import { Field } from "@/ui/Field";
import { FormText } from "@/ui/FormText";
import { type Option, optionsOf } from "@/ui/options";
import { SelectField } from "@/ui/SelectField";
import { Loaded } from "../common/Loaded";

const KINDS = optionsOf(trackerKindLabels, trackerKindMeanings);
const NO_ONE = { value: "", label: "No one in particular" };

export function TrackerFields({
  control,
}: {
  control: Control<TrackerDetails, unknown, TrackerDetails>;
}): ReactNode {
  return (
    <>
      <FormText
        control={control}
        name="title"
        label="Title"
        placeholder="Before the summer"
        wraps
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Field label="Kind">
            <ChoiceList
              label="Kind"
              options={KINDS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="personId"
        render={({ field }) => <PersonSelect value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}

interface PersonSelectProps {
  value: string | null;
  onChange: (personId: string | null) => void;
}

function PersonSelect({ value, onChange }: PersonSelectProps): ReactNode {
  return (
    <Loaded query={usePeople()}>
      {(people) => (
        <SelectField
          label="Person"
          options={[NO_ONE, ...optionsFor(people)]}
          value={value ?? NO_ONE.value}
          onChange={(picked) => onChange(picked === NO_ONE.value ? null : picked)}
        />
      )}
    </Loaded>
  );
}

function optionsFor(people: Namesake[]): Option<string>[] {
  return [...tellApart(people)]
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => compareNames(a.label, b.label));
}
