import { checkOwner, requestEntry } from "@/actions/settings/requestEntry";
import { setLock } from "@/actions/settings/setLock";
import { setNamesInNotifications } from "@/actions/settings/setNamesInNotifications";
import { readSettings } from "@/db/settings";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const settings = () => services.db.read(readSettings);
const removePasscode = () => (services.authenticator.isAvailable = async () => false);
const handToStranger = () => (services.authenticator.authenticate = async () => false);

test.each([
  ["App lock stays off: set a passcode for this phone first.", removePasscode],
  ["App lock stays off: your phone did not confirm that it is you.", handToStranger],
])("turning the lock on is refused with “%s”", async (reason, arrange) => {
  arrange();

  await expect(setLock(services, true)).rejects.toThrow(reason);

  expect(await settings()).toMatchObject({ lockEnabled: false });
});

describe("with the lock on", () => {
  beforeEach(() => setLock(services, true));

  test.each([
    ["the owner", () => {}, "granted", true],
    ["a stranger", handToStranger, "refused", true],
    ["a phone that has lost its passcode", removePasscode, "lock-removed", false],
  ])("%s gets the right answer at the door", async (_who, arrange, entry, lockEnabled) => {
    arrange();

    expect(await requestEntry(services)).toBe(entry);
    expect(await settings()).toMatchObject({ lockEnabled });
  });

  test("a stranger cannot turn it off", async () => {
    handToStranger();

    await expect(setLock(services, false)).rejects.toThrow("App lock stays on");

    expect(await settings()).toMatchObject({ lockEnabled: true });
  });

  test("turning it off leaves names in notifications as they were chosen", async () => {
    await setNamesInNotifications(services, true);

    await setLock(services, false);

    expect(await settings()).toMatchObject({ lockEnabled: false, namesInNotifications: true });
  });
});

test("a prompt that fails lets nobody in", async () => {
  services.authenticator.authenticate = () => Promise.reject(new Error("no activity"));

  await expect(checkOwner(services)).rejects.toThrow("Your phone could not check that it is you.");
});
