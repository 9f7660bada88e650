import { type ReactNode, useRef, useState } from "react";
import { useFormState } from "react-hook-form";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { addPerson } from "@/actions/people/addPerson";
import type { Day } from "@/domain/days";
import { type PersonDetails, personSchema } from "@/domain/people";
import { useCloseScreen } from "@/hooks/navigation";
import { type Outcome, useAction } from "@/hooks/useAction";
import { useCoverChoice } from "@/hooks/useCoverChoice";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { revealStage } from "@/state/peopleView";
import { showToast } from "@/state/toast";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Layout";
import { ScrollBody } from "@/ui/ScrollBody";
import { CoverField } from "./CoverField";
import { LastInTouchField } from "./LastInTouchField";
import { PersonFields } from "./PersonFields";

const BLANK = { name: "", stage: "active", birthday: null, phone: "", notes: "" } as const;

interface Props extends Pick<PersonDetails, "type" | "reminderDays"> {
  /** Whether "Save and add another" led here. */
  isAnother: boolean;
  onAddAnother: (added: PersonDetails) => void;
}

export function NewPersonForm({ type, reminderDays, isAnother, onAddAnother }: Props): ReactNode {
  const add = useAction(addPerson);
  const cover = useCoverChoice();
  const [lastInTouch, setLastInTouch] = useState<Day | null>(null);
  const addsAnother = useRef(false);
  const hasOtherChanges = cover.picked !== undefined || lastInTouch !== null;
  const form = useEditorForm({
    schema: personSchema(useToday()),
    initial: { ...BLANK, type, reminderDays: String(reminderDays) },
    hasOtherChanges,
    save,
    onSaved: moveOn,
  });
  const { isSubmitting, isDirty } = useFormState({ control: form.control });
  const close = useCloseScreen();
  const hasNothingToSave = isAnother && !isDirty && !hasOtherChanges;

  async function save(details: PersonDetails): Promise<Outcome<PersonDetails>> {
    const outcome = await add(details, lastInTouch);
    if (!outcome.ok) return outcome;
    // Before the cover, so that a failure to store it has the last word.
    say(`Added ${details.name}`);
    await cover.saveFor(outcome.value.id);
    return { ok: true, value: details };
  }

  // A toast would cover the next person's fields, whose title bar says the same.
  function say(message: string): void {
    if (addsAnother.current) AccessibilityInfo.announceForAccessibility(message);
    else showToast(message);
  }

  function moveOn(added: PersonDetails): void {
    revealStage(added.stage);
    if (addsAnother.current) onAddAnother(added);
    else close();
  }

  function submit(thenAnother: boolean): Promise<void> {
    addsAnother.current = thenAnother;
    return form.submit();
  }

  return (
    <ScrollBody
      footer={
        <Row gap="small">
          <View style={styles.yielding}>
            <Button
              label="Save and add another"
              emphasis="quiet"
              disabled={isSubmitting}
              onPress={() => submit(true)}
            />
          </View>
          {hasNothingToSave ? (
            <Button label="Done" grow onPress={close} />
          ) : (
            <Button label="Save" grow disabled={isSubmitting} onPress={() => submit(false)} />
          )}
        </Row>
      }
    >
      <CoverField cover={cover} />
      <PersonFields control={form.control} focusesName={isAnother}>
        <LastInTouchField value={lastInTouch} onChange={setLastInTouch} />
      </PersonFields>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  // With large text, two stacked buttons and the keyboard would leave no room for the form.
  yielding: { flexShrink: 1 },
});
