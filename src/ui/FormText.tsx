import type { ReactNode } from "react";
import { type Control, Controller, type FieldValues, type Path } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface Props<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  /** Other values whose errors can change with this one. */
  affects?: Path<Input>[];
}

/** A `TextField` bound to one value of a form. */
export function FormText<Input extends FieldValues, Output>({
  control,
  name,
  affects = [],
  ...props
}: Props<Input, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: affects }}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={String(field.value)}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
