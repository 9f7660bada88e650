import { act, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { setLock } from "@/actions/settings/setLock";
import { moveAppTo, openApp, settle, tap, type } from "../support/app";
import { damageFile, withPageZeroed } from "../support/damage";
import { createTestServices } from "../support/services";

let services, exitApp;
beforeEach(async () => {
  services = await createTestServices();
  exitApp = jest
    .spyOn(BackHandler, "exitApp")
    .mockReset()
    .mockImplementation(() => {});
});

async function pressBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await settle();
}

async function openForm() {
  await openApp(services, { url: "/settings" });
  await tap(/Default interval/);
}

test("it closes a pushed screen", async () => {
  await openForm();

  await pressBack();

  expect(screen.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("it asks before leaving a changed form", async () => {
  services.device.confirm.mockResolvedValue(false);
  await openForm();
  await type("Default interval (days)", "21");

  await pressBack();

  expect(services.device.confirm).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText("Default interval (days)")).toHaveDisplayValue("21");
});

test("on the lock's cover it leaves the app, and closes no screen beneath", async () => {
  await setLock(services, true);
  await openForm();
  jest.spyOn(services.authenticator, "authenticate").mockResolvedValueOnce(false);
  await moveAppTo("background");
  await moveAppTo("active");

  await pressBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
  await tap("Unlock");
  expect(screen.getByLabelText("Default interval (days)")).toBeVisible();
});

test("from the welcome's restore it returns to the welcome", async () => {
  await openApp(services, { firstRun: true });
  await tap("Restore a backup");

  await pressBack();

  expect(screen.getByText("Welcome to Stillnear")).toBeVisible();
});

test("from a damaged journal's restore it returns to the choices", async () => {
  damageFile(services, withPageZeroed(1));
  await openApp(services, { firstRun: true });
  await tap("Restore a backup");

  await pressBack();

  expect(screen.getByText("Your journal is damaged")).toBeVisible();
});
