import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PhoneDatePicker } from "@/platform/PhoneDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "th-TH" }] }));

const systemPicker = Platform.select({ android: DateTimePickerAndroid.open, ios: DateTimePicker });
const props = {
  label: "Date",
  mode: "date",
  value: new Date("2027-03-10T12:00"),
  maximum: new Date("2027-03-10T23:59"),
  onChange: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  render(<PhoneDatePicker {...props} />);
});

test("it reaches back to 1900", () => {
  expect(systemPicker.mock.lastCall[0].minimumDate.getFullYear()).toBe(1900);
});

test("it hands on the date that is picked", () => {
  const picked = new Date("1938-05-02T12:00");

  systemPicker.mock.lastCall[0].onValueChange({}, picked);

  expect(props.onChange).toHaveBeenLastCalledWith(picked);
});

test("a pick closes Android's dialog, and leaves iOS's wheels open", () => {
  systemPicker.mock.lastCall[0].onValueChange({}, props.value);

  expect(props.onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test("being drawn again opens no second dialog", () => {
  screen.rerender(<PhoneDatePicker {...props} onClose={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test("opening it picks nothing", () => {
  expect(props.onChange).not.toHaveBeenCalled();
});

test("the day that it opens on can be picked", () => {
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));
  else systemPicker.mock.lastCall[0].onValueChange({}, props.value);

  expect(props.onChange).toHaveBeenCalledWith(new Date("2027-03-10T12:00"));
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test("iOS's wheels are asked for the Gregorian calendar, in the phone's language", () => {
  expect(systemPicker.mock.lastCall[0].locale).toBe(
    Platform.select({ ios: "th-TH@calendar=gregorian" }),
  );
});
