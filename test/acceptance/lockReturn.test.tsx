import { act, screen } from "@testing-library/react-native";
import { setLock } from "@/actions/settings/setLock";
import { showToast } from "@/state/toast";
import { moveAppTo, openApp, tap, wait } from "../support/app";
import { givenPerson } from "../support/builders";
import { createTestServices, fillDisk } from "../support/services";

const NO_ANSWER = new Promise(() => {});

let services, authenticate;
beforeEach(async () => {
  services = await createTestServices();
  await givenPerson(services);
  authenticate = jest.spyOn(services.authenticator, "authenticate");
});

const isLocked = () => screen.queryByText("Stillnear is locked") !== null;

async function leaveAndReturn() {
  await moveAppTo("background");
  await moveAppTo("active");
}

test.each([
  ["on", "withdraws", true, 1],
  ["off", "keeps", false, 0],
])("with the lock %s, leaving %s an open question", async (_lock, _result, isOn, withdrawals) => {
  await setLock(services, isOn);
  await openApp(services);
  services.device.withdrawQuestions.mockClear();

  await moveAppTo("background");

  expect(services.device.withdrawQuestions).toHaveBeenCalledTimes(withdrawals);
});

describe("when the system never answers", () => {
  beforeEach(() => setLock(services, true));

  async function openSilentPicker() {
    jest.spyOn(services.backupFolders, "pick").mockReturnValue(NO_ANSWER);
    await openApp(services, { url: "/settings/restore" });
    authenticate.mockResolvedValue(false);
    await tap("Choose the folder");
  }

  test("Unlock can be tapped again", async () => {
    authenticate.mockReturnValueOnce(NO_ANSWER).mockReturnValueOnce(NO_ANSWER);
    await openApp(services);
    await tap("Unlock");

    await tap("Unlock");

    expect(isLocked()).toBe(false);
  });

  test("the app still locks after such a prompt", async () => {
    authenticate.mockReturnValueOnce(NO_ANSWER);
    await openApp(services);
    await tap("Unlock");
    authenticate.mockResolvedValue(false);

    await leaveAndReturn();

    expect(isLocked()).toBe(true);
  });

  test("a picker excuses only its own trip to the background", async () => {
    await openSilentPicker();
    await leaveAndReturn();

    await leaveAndReturn();

    expect(isLocked()).toBe(true);
  });

  test("a picker does not excuse leaving a minute later", async () => {
    await openSilentPicker();
    await wait(60_000);

    await leaveAndReturn();

    expect(isLocked()).toBe(true);
  });
});

describe("above the lock's cover", () => {
  beforeEach(async () => {
    await setLock(services, true);
    await openApp(services);
    authenticate.mockResolvedValue(false);
  });

  test("a prompt that throws says so", async () => {
    authenticate.mockRejectedValue(new Error("sensor"));

    await leaveAndReturn();

    expect(screen.getByRole("alert", { name: /could not check that it is you/ })).toBeVisible();
  });

  test("a return on a full phone says what is out of date", async () => {
    fillDisk(services);

    await leaveAndReturn();

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Your phone’s storage is full, so scores and reminders may be out of date.",
    );
  });

  test("a toast that quotes the journal is not drawn", async () => {
    await leaveAndReturn();

    act(() => showToast("Maya was saved"));

    expect(screen.queryByText("Maya was saved", { includeHiddenElements: true })).toBeNull();
  });

  test("that toast shows once the app is unlocked", async () => {
    await leaveAndReturn();
    act(() => showToast("Maya was saved"));
    await wait(10_000);
    authenticate.mockResolvedValue(true);

    await tap("Unlock");

    expect(screen.getByRole("alert", { name: "Maya was saved" })).toBeVisible();
  });
});
