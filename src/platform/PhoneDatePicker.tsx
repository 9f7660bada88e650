import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import type { DatePicker, DatePickerProps } from "@/services/datePicker";

// Given only a maximum, Android's picker would stop at 1970.
const EARLIEST = new Date(1900, 0, 1, 12);

function limits(maximum: Date | undefined): { minimumDate: Date; maximumDate?: Date } {
  return { minimumDate: EARLIEST, ...(maximum && { maximumDate: maximum }) };
}

function AndroidDialog({ mode, value, maximum, onChange, onClose }: DatePickerProps): ReactNode {
  const open = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      ...limits(maximum),
      onValueChange: (_event, picked) => {
        onChange(picked);
        onClose();
      },
      onDismiss: onClose,
    });
  });
  useEffect(() => open(), []);
  return null;
}

function IosWheels({ label, mode, value, maximum, onChange }: DatePickerProps): ReactNode {
  // The wheels report only a turn, so the value that they open on could not be chosen otherwise.
  const acceptShownValue = useEffectEvent(() => onChange(value));
  useEffect(() => acceptShownValue(), []);
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      value={value}
      {...limits(maximum)}
      onValueChange={(_event, picked) => onChange(picked)}
    />
  );
}

export const PhoneDatePicker: DatePicker = Platform.OS === "android" ? AndroidDialog : IosWheels;
