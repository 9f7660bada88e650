import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { editContact } from "@/actions/contacts/editContact";
import { contactEditSchema, type ContactToEdit, editOf, stillInJournal } from "@/domain/gatherings";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { ContactFields } from "./ContactFields";
import { DeleteContactButtons } from "./DeleteContactButtons";
import { WarmthField } from "./WarmthField";

const warmthLabelFor = ({ label }: { label: string }): string => `How did it feel with ${label}?`;

export function EditContactForm({ saved }: { saved: ContactToEdit }): ReactNode {
  const { contact, person, company } = saved;
  const saveChanges = useAction(editContact);
  const { control, submit, leave } = useEditorForm({
    schema: contactEditSchema(useToday(), contact.day),
    initial: editOf(saved),
    save: (edit) =>
      saveChanges(contact.id, {
        ...edit,
        companionIds: stillInJournal(edit.companionIds, company),
      }),
  });
  const [ownWarmth, companionIds] = useWatch({ control, name: ["warmth", "companionIds"] });
  const warmths = useController({ control, name: "companionWarmths" }).field;
  const companions = company.filter(({ id }) => companionIds.includes(id));
  const isGathering = companions.length > 0;

  return (
    <ScrollBody footer={<Button label="Save" onPress={submit} />}>
      <ContactFields
        control={control}
        company={company}
        warmthLabel={isGathering ? warmthLabelFor(person) : undefined}
      />
      {isGathering && (
        <Section title="Also there" count={companions.length}>
          <Text variant="caption">The date, kind and note are the same for everyone.</Text>
          {companions.map((companion) => (
            <WarmthField
              key={companion.id}
              label={warmthLabelFor(companion)}
              value={warmths.value[companion.id] ?? ownWarmth}
              onChange={(warmth) => warmths.onChange({ ...warmths.value, [companion.id]: warmth })}
            />
          ))}
        </Section>
      )}
      <DeleteContactButtons saved={saved} onDone={() => leave(goBack)} />
    </ScrollBody>
  );
}
