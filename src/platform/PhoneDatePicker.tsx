import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getLocales } from "expo-localization";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Platform, PlatformColor, Pressable, StyleSheet, Text } from "react-native";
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

function IosWheels({ label, mode, value, maximum, onChange, onClose }: DatePickerProps): ReactNode {
  // The wheels report only a turn, so the value that they open on could not be chosen otherwise.
  function acceptShownValue(): void {
    onChange(value);
    onClose();
  }

  return (
    <>
      <DateTimePicker
        accessibilityLabel={label}
        display="spinner"
        mode={mode}
        value={value}
        {...limits(maximum)}
        // A time keeps the phone's own locale, which carries its 24-hour switch.
        {...(mode === "date" && { locale: gregorianLocale() })}
        onValueChange={(_event, picked) => onChange(picked)}
      />
      <Pressable role="button" onPress={acceptShownValue} style={styles.done}>
        {({ pressed }) => <Text style={[styles.doneText, pressed && styles.pressed]}>Done</Text>}
      </Pressable>
    </>
  );
}

// The picker has no setting for its calendar, and hands this to `NSLocale` as an identifier.
function gregorianLocale(): string {
  return `${getLocales()[0].languageTag}@calendar=gregorian`;
}

export const PhoneDatePicker: DatePicker = Platform.OS === "android" ? AndroidDialog : IosWheels;

const styles = StyleSheet.create({
  done: { minHeight: 44, paddingHorizontal: 16, alignSelf: "flex-end", justifyContent: "center" },
  doneText: { color: PlatformColor("label"), fontSize: 17, fontWeight: "600" },
  pressed: { opacity: 0.6 },
});
