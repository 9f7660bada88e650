import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useNavigation } from "expo-router";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { revealFirstError } from "@/ui/errorReveal";
import { goBack } from "./navigation";
import type { Outcome } from "./useAction";
import { useDiscardGuard } from "./useDiscardGuard";

interface Options<Input, Output, Saved> {
  schema: z.ZodType<Output, Input>;
  initial: NoInfer<DefaultValues<Input>>;
  save: (values: Output) => Promise<Outcome<Saved>>;
  /** True when something outside the form's own values would be lost by leaving. */
  hasOtherChanges?: boolean;
  /** Leaves the screen. By default it goes back. */
  onSaved?: ((saved: Saved) => void) | undefined;
}

export interface EditorForm<Input extends FieldValues, Output> extends Pick<
  UseFormReturn<Input, unknown, Output>,
  "control"
> {
  submit: () => Promise<void>;
  /** Leaves without asking about changes, as after a deletion. */
  leave: (navigate: () => void) => void;
}

/** A form that saves once, stays as typed if saving fails, and asks before changes are dropped. */
export function useEditorForm<Input extends FieldValues, Output, Saved>({
  schema,
  initial,
  save,
  hasOtherChanges = false,
  onSaved = goBack,
}: Options<Input, Output, Saved>): EditorForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues: initial,
    mode: "onChange",
  });
  const leave = useDiscardGuard(form.formState.isDirty || hasOtherChanges);
  const navigation = useNavigation();

  async function saveAndLeave(values: Output): Promise<void> {
    // A saved form can still be tapped while it slides away.
    if (!navigation.isFocused()) return;
    const outcome = await save(values);
    if (outcome.ok) leave(() => onSaved(outcome.value));
  }

  async function submit(): Promise<void> {
    let isRefused = false;
    await form.handleSubmit(saveAndLeave, () => (isRefused = true))();
    // The form publishes its errors only after it has called back.
    if (isRefused) revealFirstError();
  }

  return { control: form.control, submit, leave };
}
