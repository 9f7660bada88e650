import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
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
