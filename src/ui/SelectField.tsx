import { Picker } from "@react-native-picker/picker";
import { type ReactNode, useState } from "react";
import { Keyboard, Platform, View } from "react-native";
import { space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { typography } from "@/theme/typography";
import { Field, FieldButton, useFieldStyles } from "./Field";
import { useIsInFront } from "./inFront";
import type { ChoiceProps } from "./options";

/** The system's picker: a drop-down, or on iOS a wheel that opens beneath the field. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const field = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isInFront = useIsInFront();

  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (picked: Value) => onChange(picked),
    children: options.map((option) => (
      <Picker.Item key={option.value} label={option.label} value={option.value} />
    )),
  };

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  if (Platform.OS === "ios") {
    const chosen = options.find((option) => option.value === value);
    return (
      <Field label={label}>
        <FieldButton
          label={label}
          value={chosen?.label ?? ""}
          icon="chevron-expand-outline"
          isOpen={isOpen}
          onPress={toggleWheel}
        />
        {isOpen && <Picker {...pickerProps} itemStyle={styles.wheelItem} />}
      </Field>
    );
  }
  return (
    <Field label={label}>
      <View style={[field.box, styles.frame]}>
        {/* Remounting closes its list, which would show people's names above the app lock. */}
        <Picker key={String(isInFront)} {...pickerProps} mode="dropdown" style={styles.dropdown} />
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  wheelItem: { color: colors.text },
  frame: { paddingVertical: 0, paddingHorizontal: space.gap },
  dropdown: {
    ...typography.input,
    minHeight: 48,
    color: colors.text,
    backgroundColor: "transparent",
    borderWidth: 0,
  },
}));
