import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

function replay(contact, zone = "UTC", ...options) {
  const folder = mkdtempSync(path.join(tmpdir(), "replay-"));
  const file = path.join(folder, "log.json");
  const person = {
    name: "Maya",
    reminderDays: 14,
    addedAt: "2027-03-01T10:00",
    contacts: [contact],
  };
  writeFileSync(file, JSON.stringify({ now: "2027-03-10T15:00", people: [person] }));
  const result = spawnSync(
    process.execPath,
    ["--import", "tsx", "dev/scripts/replay.ts", file, ...options],
    {
      encoding: "utf8",
      env: { ...process.env, TZ: zone },
    },
  );
  rmSync(folder, { recursive: true });
  return result;
}

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
  "it prints what the app shows in %s",
  (zone) => {
    const { stdout } = replay({ at: "2027-03-07T23:30", kind: "call", warmth: 5 }, zone);

    expect(JSON.parse(stdout)).toEqual([
      {
        name: "Maya",
        score: 94,
        weeklyScores: [...Array(10).fill(null), 100, 94],
        suggestedStage: null,
        notes: [],
        reminderDueAt: "2027-03-22T09:00",
      },
    ]);
  },
);

test("with --summary it prints the Reports tab", () => {
  const { stdout } = replay(
    { at: "2027-02-10T12:00", kind: "call", warmth: 5 },
    "UTC",
    "--summary",
  );

  expect(JSON.parse(stdout)).toEqual({
    average: 28,
    change: -72,
    needsAttention: ["Maya"],
    noContactYet: [],
    circlePatterns: [],
  });
});

test("it names the person whose contact the app refuses", () => {
  const { status, stderr } = replay({ at: "2027-04-01T12:00", kind: "call", warmth: 5 });

  expect([status, stderr.trim()]).toEqual([1, "Maya: Choose today or an earlier day."]);
});
