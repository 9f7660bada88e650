import { render, screen } from "@testing-library/react-native";
import { getMockContext } from "expo-router/testing-library";
import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";
import { finishWelcome } from "@/actions/settings/finishWelcome";
import { setLock } from "@/actions/settings/setLock";
import { App } from "@/App";
import { once } from "@/platform/once";
import { settle, tap } from "../support/app";
import { givenPerson } from "../support/builders";
import { createTestServices } from "../support/services";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const routes = getMockContext("src/app");

let services, createServices, openServices;
beforeEach(async () => {
  services = await createTestServices();
  await finishWelcome(services);
  await givenPerson(services);
  createServices = jest.fn(async () => services);
  openServices = once(createServices);
  AppState.currentState = "active";
  jest.useFakeTimers().clearAllMocks();
});

async function startActivity() {
  render(<App routes={routes} openServices={openServices} />);
  await settle();
}

async function recreateActivity() {
  screen.unmount();
  await startActivity();
}

test("the splash screen stays until the services are there", async () => {
  createServices.mockReturnValue(new Promise(() => {}));

  await startActivity();

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test("the journal takes the splash screen's place", async () => {
  await startActivity();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Maya")).toBeVisible();
});

test("services that could not be made can be tried again", async () => {
  createServices.mockRejectedValueOnce(new Error("broken"));
  await startActivity();

  await tap("Try again");

  expect(screen.getByText("Maya")).toBeVisible();
});

test("one listener follows the app's comings and goings", async () => {
  await startActivity();

  expect(AppState.addEventListener).toHaveBeenCalledTimes(1);
});

describe("when Android recreates the activity", () => {
  beforeEach(async () => {
    await setLock(services, true);
    await startActivity();
  });

  test("the services are not made a second time", async () => {
    await recreateActivity();

    expect(screen.getByText("Maya")).toBeVisible();
    expect(createServices).toHaveBeenCalledTimes(1);
  });

  test("the new window is hidden in the switcher too", async () => {
    await recreateActivity();

    expect(services.device.hideInSwitcher.mock.calls).toEqual([[true], [true]]);
  });

  test("the journal is locked again", async () => {
    jest.spyOn(services.authenticator, "authenticate").mockResolvedValue(false);

    await recreateActivity();

    expect(screen.getByText("Stillnear is locked")).toBeVisible();
  });
});
