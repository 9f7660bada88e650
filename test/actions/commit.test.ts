import { Refusal } from "@/domain/failures";
import { givenPerson } from "../support/builders";
import { createTestServices } from "../support/services";

let services, reported;
beforeEach(async () => {
  services = await createTestServices();
  reported = [];
  services.errors.onError((error) => reported.push(error.message));
});

test("a save ends while the scheduler has not answered", async () => {
  let answer;
  services.reminders.permissionState = () => new Promise((resolve) => (answer = resolve));

  await expect(givenPerson(services)).resolves.toEqual(expect.any(String));

  answer("granted");
});

test("a follow-up that fails is reported, and the save stands", async () => {
  services.reminders.listPending = () => Promise.reject(new Error("no service"));

  await givenPerson(services);

  expect(reported).toEqual(["no service"]);
});

test("of a refusal, only its cause is reported", () => {
  services.errors.report(new Refusal("Enter a name."));
  services.errors.report(new Refusal("Try another.", { cause: new Error("no access") }));

  expect(reported).toEqual(["no access"]);
});

test.each([
  [true, 1],
  [false, 0],
])("with crash reports %s, an error queues %i", (hasOptedIn, count) => {
  services.errors.allowCrashReports(hasOptedIn);

  services.errors.report(new TypeError("undefined is not a function"));

  expect(services.crashQueue.reports).toHaveLength(count);
});

test("a report that finds no room does not throw", () => {
  services.errors.allowCrashReports(true);
  services.crashQueue.enqueue = () => {
    throw new Error("disk is full");
  };

  services.errors.report(new Error("first"));

  expect(reported).toEqual(["first", "disk is full"]);
});
