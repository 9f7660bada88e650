import { Picker } from "@react-native-picker/picker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import { optionsOf } from "@/ui/options";
import { SelectField } from "@/ui/SelectField";

test("the system's picker hands back the value that is chosen", async () => {
  const onChange = jest.fn();
  render(
    <SelectField
      label="Kind"
      options={optionsOf({ call: "Call", visit: "Visit" })}
      value="call"
      onChange={onChange}
    />,
  );
  if (Platform.OS === "ios")
    fireEvent.press(await screen.findByRole("button", { name: "Kind: Call" }));

  const [event, nativeEvent] = Platform.select({
    ios: ["change", { newValue: "visit", newIndex: 1 }],
    android: ["select", { position: 1 }],
  });
  fireEvent(screen.getByLabelText("Kind"), event, { nativeEvent });

  expect(onChange).toHaveBeenCalledWith("visit");
});

test("Android's drop-down is closed when the app is left", async () => {
  AppState.addEventListener.mockClear();
  render(<SelectField label="Person" options={optionsOf({ maya: "Maya" })} value="maya" />);
  const blurs = screen
    .UNSAFE_queryAllByType(Picker)
    .map(({ instance }) => jest.spyOn(instance, "blur").mockImplementation());

  for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");

  expect(blurs.flatMap((blur) => blur.mock.calls)).toHaveLength(
    Platform.select({ android: 1, ios: 0 }),
  );
});
