import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Touchable } from "@/ui/Touchable";

let time = 0;
let pressed;

function show(props = {}) {
  time += 10_000;
  pressed = [];
  render(
    <>
      {["First", "Second"].map((name) => (
        <Touchable key={name} aria-label={name} onPress={() => pressed.push(name)} {...props} />
      ))}
    </>,
  );
}

const control = (name) => screen.getByRole("button", { name });

function touch(name, { after = 0, pageY = 300 } = {}) {
  fireEvent.press(control(name), {
    timeStamp: (time += after),
    nativeEvent: { pageX: 100, pageY },
  });
}

test.each([
  [{ after: 80 }, ["First"]],
  [{ after: 400, pageY: 324 }, ["First"]],
  [{ after: 401 }, ["First", "Second"]],
  [{ after: 80, pageY: 325 }, ["First", "Second"]],
])("a second tap at %j, on another control, gives %j", (second, expected) => {
  show();

  touch("First");
  touch("Second", second);

  expect(pressed).toEqual(expected);
});

test("a stepper takes every quick tap", () => {
  show({ repeats: true });

  touch("First");
  touch("First", { after: 80 });

  expect(pressed).toEqual(["First", "First"]);
});

test.each([
  ["VoiceOver", "accessibilityTap"],
  ["TalkBack", "press"],
])("each of %s's presses counts", (_reader, event) => {
  show();

  for (const name of ["First", "Second"])
    fireEvent(control(name), event, { timeStamp: time, nativeEvent: {} });

  expect(pressed).toEqual(["First", "Second"]);
});

describe("while its work runs", () => {
  let finish, work;
  beforeEach(() => {
    work = jest.fn(() => new Promise((resolve) => (finish = resolve)));
    show({ onPress: work });
    touch("First");
  });

  test("a control ignores presses", () => {
    touch("First", { after: 2000 });

    expect(work).toHaveBeenCalledTimes(1);
  });

  test("a control says that it is busy, until the work ends", async () => {
    expect(control("First")).toBeBusy();

    await act(async () => finish());

    expect(control("First")).not.toBeBusy();
  });
});
