import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { contactKindLabels } from "@/domain/contacts";
import { nameContactDay } from "@/domain/contactWording";
import type { ContactWithCompany } from "@/domain/gatherings";
import type { FindablePerson } from "@/domain/search/names";
import { useToday } from "@/state/now";
import { Field } from "@/ui/Field";
import { FormText } from "@/ui/FormText";
import { optionsOf } from "@/ui/options";
import { SelectField } from "@/ui/SelectField";
import { DayChoices } from "../common/DayChoices";
import { CompanyField } from "./CompanyField";
import { WarmthField } from "./WarmthField";

const KINDS = optionsOf(contactKindLabels);

interface Props<Values extends ContactWithCompany> {
  control: Control<Values, unknown, Values>;
  /** Everyone else in the journal, the likeliest company first. */
  company: FindablePerson[];
  warmthLabel?: string | undefined;
}

/** The fields that logging and editing a contact share. */
export function ContactFields<Values extends ContactWithCompany>({
  company,
  warmthLabel = "How did it feel?",
  ...props
}: Props<Values>): ReactNode {
  // The library's types cannot say that a form with more values also has these.
  const control = props.control as unknown as Control<ContactWithCompany>;
  const today = useToday();
  const companions = useController({ control, name: "companionIds" }).field;
  const day = useController({ control, name: "day" });
  const kind = useController({ control, name: "kind" }).field;
  const warmth = useController({ control, name: "warmth" }).field;
  return (
    <>
      {company.length > 0 && (
        <CompanyField
          people={company}
          chosenIds={companions.value}
          onChange={companions.onChange}
        />
      )}
      <Field label="Date" error={day.fieldState.error?.message}>
        <DayChoices
          label="Date"
          presets={[today, today - 1]}
          nameOf={(one) => nameContactDay(one, today)}
          value={day.field.value}
          onChange={day.field.onChange}
        />
      </Field>
      <SelectField label="Kind" options={KINDS} value={kind.value} onChange={kind.onChange} />
      <WarmthField label={warmthLabel} value={warmth.value} onChange={warmth.onChange} />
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
