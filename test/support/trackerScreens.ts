import { screen } from "@testing-library/react-native";
import { openApp, tap } from "./app";
import { givenTracker } from "./trackers";

export const itemNames = () =>
  screen.queryAllByRole("checkbox").map((box) => box.props.accessibilityLabel);

export const tick = (name) => tap(name, "checkbox");

/** Opens the tracker that `givenTracker` made, from the tab. */
export async function openTracker(services) {
  await openApp(services, { url: "/trackers" });
  await tap(/^Before she moves,/);
}

export async function openNewTracker(services, items = []) {
  await givenTracker(services, { items });
  await openTracker(services);
}

/** React gives an element new props each time that it is drawn. */
export async function boxesRedrawnBy(change) {
  const before = screen.getAllByRole("checkbox").map((box) => box.props);
  await change();
  return screen
    .getAllByRole("checkbox")
    .filter((box) => !before.includes(box.props))
    .map((box) => box.props.accessibilityLabel);
}
