import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useColors } from "@/theme/themed";
import { typography } from "@/theme/typography";
import { Field, type FieldProps, useFieldStyles } from "./Field";

interface TextBoxProps extends TextInputProps {
  label: string;
  isFaulty?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input whose label is spoken but not shown. It sets no `maxLength`: text is never cut. */
export function TextBox({ label, isFaulty, style, ...props }: TextBoxProps): ReactNode {
  const colors = useColors();
  const field = useFieldStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.caption}
      {...props}
      style={[field.box, typography.input, { color: colors.text }, isFaulty && field.faulty, style]}
    />
  );
}

export type TextFieldProps = FieldProps & Omit<TextBoxProps, "isFaulty" | "style">;

export function TextField({ hint, error, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <TextBox {...props} isFaulty={Boolean(error)} style={props.multiline && styles.tall} />
    </Field>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 104, textAlignVertical: "top" },
});
