import { createCrashQueue } from "@/platform/crashQueue";
import { disk, File, resetDisk } from "../support/fakeFileSystem";

const file = new File("file:///journal/crash-reports.jsonl");
const ENDPOINT = "http://localhost/reports";
const report = (type) => ({ type, frames: [] });
const queuedTypes = () =>
  (disk.get(file.uri) ?? "")
    .split("\n")
    .filter(Boolean)
    .map((line) => JSON.parse(line).type);

beforeEach(() => {
  resetDisk();
  global.fetch = jest.fn();
  createCrashQueue(file).enqueue(report("First"));
});

test("it survives a restart", () => {
  createCrashQueue(file).enqueue(report("Second"));

  expect(queuedTypes()).toEqual(["First", "Second"]);
});

test("it keeps the latest 20", () => {
  for (let count = 0; count < 20; count += 1) createCrashQueue(file).enqueue(report("Later"));

  expect(queuedTypes()).toEqual(Array(20).fill("Later"));
});

test("with no endpoint it calls nothing", async () => {
  await createCrashQueue(file).flush();

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ["accepted", () => Promise.resolve({ ok: true }), []],
  ["refused", () => Promise.resolve({ ok: false }), ["First"]],
  ["offline", () => Promise.reject(new TypeError("Network request failed")), ["First"]],
])("what is left after a send that is %s", async (_outcome, answer, left) => {
  fetch.mockImplementation(answer);

  await Promise.allSettled([createCrashQueue(file, ENDPOINT).flush()]);

  expect(queuedTypes()).toEqual(left);
});

test("clearing deletes its file", async () => {
  await createCrashQueue(file).clear();

  expect(file.exists).toBe(false);
});
