import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useColors } from "@/theme/themed";
import { typography } from "@/theme/typography";
import { Field, FieldError, type FieldProps, useFieldStyles } from "./Field";

interface TextBoxProps extends TextInputProps {
  label: string;
  isFaulty?: boolean;
  ref?: Ref<TextInput>;
}

const PASTE_LIMIT = 100_000;

// A character takes at most two units, so this much of any text is enough to count.
function isOverPasteLimit(text: string): boolean {
  return (
    text.length > PASTE_LIMIT && Array.from(text.slice(0, 2 * PASTE_LIMIT + 1)).length > PASTE_LIMIT
  );
}

/** A text input whose label is spoken but not shown. It sets no `maxLength`: text is never cut. */
export function TextBox({
  label,
  isFaulty,
  onChangeText,
  style,
  ...props
}: TextBoxProps): ReactNode {
  const colors = useColors();
  const field = useFieldStyles();
  const [isPasteRefused, setIsPasteRefused] = useState(false);

  function change(text: string): void {
    const isTooLong = isOverPasteLimit(text) && text.length > (props.value ?? "").length;
    setIsPasteRefused(isTooLong);
    if (!isTooLong) onChangeText?.(text);
  }

  return (
    <>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.caption}
        {...props}
        onChangeText={change}
        style={[
          field.box,
          typography.input,
          { color: colors.text },
          isFaulty && field.faulty,
          style,
        ]}
      />
      {isPasteRefused && (
        <FieldError message="Nothing was pasted: that is over 100,000 characters." />
      )}
    </>
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextBoxProps, "isFaulty" | "style"> {
  /** For one line of text that may run long: it wraps, and Return ends it. */
  wraps?: boolean;
}

const WRAPPING = {
  multiline: true,
  submitBehavior: "blurAndSubmit",
  enterKeyHint: "done",
} as const;

export function TextField({ hint, error, wraps, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <TextBox
        {...(wraps && WRAPPING)}
        {...props}
        isFaulty={Boolean(error)}
        style={props.multiline && styles.tall}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 104, textAlignVertical: "top" },
});
