import { type ReactNode, useRef, useState } from "react";
import { useFormState } from "react-hook-form";
import { AccessibilityInfo } from "react-native";
import { addPerson } from "@/actions/people/addPerson";
import type { Day } from "@/domain/days";
import { type PersonDetails, personSchema } from "@/domain/people";
import { goBack } from "@/hooks/navigation";
import { type Outcome, useAction } from "@/hooks/useAction";
import { useCoverChoice } from "@/hooks/useCoverChoice";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { revealStage } from "@/state/peopleView";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Layout";
import { ScrollBody } from "@/ui/ScrollBody";
import { CoverField } from "./CoverField";
import { LastInTouchField } from "./LastInTouchField";
import { PersonFields } from "./PersonFields";

const BLANK = { name: "", stage: "active", birthday: null, phone: "", notes: "" } as const;

interface Props extends Pick<PersonDetails, "type" | "reminderDays"> {
  focusesName: boolean;
  onAddAnother: (added: PersonDetails) => void;
}

export function NewPersonForm({ type, reminderDays, focusesName, onAddAnother }: Props): ReactNode {
  const add = useAction(addPerson);
  const cover = useCoverChoice();
  const [lastInTouch, setLastInTouch] = useState<Day | null>(null);
  const addsAnother = useRef(false);
  const form = useEditorForm({
    schema: personSchema(useToday()),
    initial: { ...BLANK, type, reminderDays: String(reminderDays) },
    hasOtherChanges: cover.picked !== undefined || lastInTouch !== null,
    save,
    onSaved: moveOn,
  });
  const { isSubmitting } = useFormState({ control: form.control });

  async function save(details: PersonDetails): Promise<Outcome<PersonDetails>> {
    const outcome = await add(details, lastInTouch);
    if (!outcome.ok) return outcome;
    await cover.saveFor(outcome.value.id);
    return { ok: true, value: details };
  }

  function moveOn(added: PersonDetails): void {
    revealStage(added.stage);
    AccessibilityInfo.announceForAccessibility(`Added ${added.name}`);
    if (addsAnother.current) onAddAnother(added);
    else goBack();
  }

  function submit(thenAnother: boolean): Promise<void> {
    addsAnother.current = thenAnother;
    return form.submit();
  }

  return (
    <ScrollBody
      footer={
        <Row gap="small" wrap>
          <Button
            label="Save and add another"
            emphasis="quiet"
            disabled={isSubmitting}
            onPress={() => submit(true)}
          />
          <Button label="Save" grow disabled={isSubmitting} onPress={() => submit(false)} />
        </Row>
      }
    >
      <CoverField cover={cover} />
      <PersonFields control={form.control} focusesName={focusesName}>
        <LastInTouchField value={lastInTouch} onChange={setLastInTouch} />
      </PersonFields>
    </ScrollBody>
  );
}
