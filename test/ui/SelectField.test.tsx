import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { InFront } from "@/ui/inFront";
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

test("no drop-down outlives leaving the app", () => {
  const field = <SelectField label="Person" options={optionsOf({ maya: "Maya" })} value="maya" />;
  render(<InFront value={true}>{field}</InFront>);
  const before = screen.queryAllByLabelText("Person");

  screen.rerender(<InFront value={false}>{field}</InFront>);

  expect(before).toHaveLength(Platform.select({ android: 1, ios: 0 }));
  expect(screen.queryAllByLabelText("Person").some((picker) => before.includes(picker))).toBe(
    false,
  );
});
