import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import { arrangePeople } from "@/domain/peopleList";
import { type TrackerDetails, trackerKindLabels, trackerKindMeanings } from "@/domain/trackers";
import { usePeople } from "@/hooks/people";
import { ChoiceList } from "@/ui/ChoiceList";
import { Field } from "@/ui/Field";
import { FormText } from "@/ui/FormText";
import { optionsOf } from "@/ui/options";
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
      <FormText control={control} name="title" label="Title" placeholder="Before the summer" />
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
          options={[
            NO_ONE,
            ...arrangePeople(people, "all", "name").map(({ id, name }) => ({
              value: id,
              label: name,
            })),
          ]}
          value={value ?? NO_ONE.value}
          onChange={(picked) => onChange(picked === NO_ONE.value ? null : picked)}
        />
      )}
    </Loaded>
  );
}
