import { phoneDevice } from "@/platform/device";

// As Android's module, which is the stricter of the two.
jest.mock("expo-keep-awake", () => {
  const tags = new Set();
  function activity() {
    if (!mockPhone.activity) throw new Error("The current activity is no longer available");
    return mockPhone.activity;
  }
  return {
    async activateKeepAwakeAsync(tag) {
      const current = activity();
      if (tags.size === 0) current.staysOn = true;
      tags.add(tag);
    },
    async deactivateKeepAwake(tag) {
      const current = activity();
      if (tags.delete(tag) && tags.size === 0) current.staysOn = false;
    },
  };
});

const mockPhone = { activity: { staysOn: false } };

beforeEach(() => phoneDevice.keepAwake("backup"));

afterEach(async () => {
  await phoneDevice.allowSleep("backup");
  await phoneDevice.allowSleep("slideshow");
});

test("the screen may sleep once the work has ended", async () => {
  await phoneDevice.allowSleep("backup");

  expect(mockPhone.activity.staysOn).toBe(false);
});

test("it stays on while other work goes on", async () => {
  await phoneDevice.keepAwake("slideshow");

  await phoneDevice.allowSleep("backup");

  expect(mockPhone.activity.staysOn).toBe(true);
});

test("it can be kept on again after work that ended with its activity", async () => {
  mockPhone.activity = null;
  await Promise.allSettled([phoneDevice.allowSleep("backup")]);
  mockPhone.activity = { staysOn: false };

  await phoneDevice.keepAwake("slideshow");

  expect(mockPhone.activity.staysOn).toBe(true);
});
