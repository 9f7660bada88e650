import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { useServices } from "@/state/ServicesProvider";
import { Field, FieldButton, type FieldProps } from "@/ui/Field";

interface Props extends FieldProps {
  mode: "date" | "time";
  /** The value in words. */
  text: string;
  value: Date;
  maximum?: Date | undefined;
  onChange: (picked: Date) => void;
}

/** A field that opens the system's date or time picker. */
export function PickerField({ label, hint, error, text, ...picker }: Props): ReactNode {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function toggle(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        value={text}
        icon={picker.mode === "date" ? "calendar-outline" : "time-outline"}
        isOpen={isOpen}
        onPress={toggle}
      />
      {isOpen && <DatePicker {...picker} label={label} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
