import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState, Platform } from "react-native";
import { finishWelcome } from "@/actions/settings/finishWelcome";
import { useLockState } from "@/state/lock";
import { usePeopleView } from "@/state/peopleView";
import { ServicesProvider } from "@/state/ServicesProvider";
import { useToast } from "@/state/toast";

const STORES = [useLockState, usePeopleView, useToast];
const appStateListeners = new Set();

/** Starts the app on its real routes, as a new process would. */
export async function openApp(services, { url = "/", firstRun = false } = {}) {
  if (!firstRun) await finishWelcome(services);
  for (const store of STORES) store.setState(store.getInitialState(), true);
  AppState.currentState = "active";
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  renderRouter("src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await settle();
}

export async function relaunch(services, options) {
  screen.unmount();
  await openApp(services, options);
}

export const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets a chain of saves, reads and renders run to its end. */
export async function settle() {
  for (let round = 0; round < 8; round += 1) await wait(5);
}

export async function moveAppTo(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await settle();
}

export async function tap(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

let touchTime = 0;

/** A finger's tap on a control, at the same spot as the last one and this long after it. */
export async function touch(name, role = "button", { after = 1000 } = {}) {
  touchTime += after;
  fireEvent.press(screen.getAllByRole(role, { name })[0], {
    timeStamp: touchTime,
    nativeEvent: { pageX: 200, pageY: 400 },
  });
  await settle();
}

/** Two quick taps. The second lands on `under`, a [name, role] that has slid under the finger. */
export async function doubleTap(name, role = "button", under = [name, role]) {
  await touch(name, role);
  await touch(under[0], under[1], { after: 200 });
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Sets a date ("2027-03-01") or a time ("21:00") in a field's picker. */
export async function pick(label, value) {
  if (!screen.queryByLabelText(`Pick ${label}`)) await tap(new RegExp(`^${label}: `));
  fireEvent(screen.getByLabelText(`Pick ${label}`), "change", { target: { value } });
  await settle();
}

export async function choose(label, value) {
  if (Platform.OS === "ios") await tap(new RegExp(`^${label}: `));
  fireEvent(screen.getByLabelText(label), "valueChange", value);
  await settle();
}
