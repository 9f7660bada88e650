import { fireEvent, render, screen } from "@testing-library/react-native";
import { TextField } from "@/ui/TextField";

function paste(text) {
  const onChangeText = jest.fn();
  render(<TextField label="Note" value="" onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText("Note"), text);
  return onChangeText;
}

test("a paste of over 100,000 characters is refused with the reason", () => {
  expect(paste("a".repeat(100_001))).not.toHaveBeenCalled();
  expect(screen.getByRole("alert")).toHaveTextContent(/over 100,000 characters/);
});

test("a paste of 100,000 emoji reaches the form", () => {
  expect(paste("😀".repeat(100_000))).toHaveBeenCalledTimes(1);
});
