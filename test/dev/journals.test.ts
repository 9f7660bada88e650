import { listArchives } from "@/db/archives";
import { listPeople } from "@/db/people";
import { readPersonReport } from "@/db/reports";
import { countTrackers } from "@/db/trackers";
import { prepareContenders } from "../../dev/bench/contenders";
import { loadSample } from "../../dev/sample/loadSample";
import { launch } from "../support/builders";
import { createTestServices } from "../support/services";

describe("the sample journal", () => {
  let services, reports;
  beforeAll(async () => {
    services = await createTestServices();
    await loadSample(services, async (name) => name);
    await launch(services);
    const people = await services.db.read(listPeople);
    reports = await Promise.all(
      people.map(({ id }) =>
        services.db.read((tx) => readPersonReport(tx, id, services.clock.now())),
      ),
    );
  });

  test("shows most kinds of note", () => {
    const kinds = new Set(reports.flatMap(({ notes }) => notes.map(({ kind }) => kind)));

    expect(kinds.size).toBeGreaterThanOrEqual(10);
  });

  test("has a suggestion", () => {
    expect(reports.some(({ suggestion }) => suggestion)).toBe(true);
  });

  test("has trackers of both kinds", async () => {
    expect(await services.db.read(countTrackers)).toMatchObject([
      { kind: "experiences" },
      { kind: "words" },
    ]);
  });

  test("has two archives with covers", async () => {
    expect(await services.db.read(listArchives)).toMatchObject([
      { cover: expect.anything() },
      { cover: expect.anything() },
    ]);
  });
});

test("the benchmark's baseline arrives at the same summary as the app", async () => {
  const { app, baseline } = await prepareContenders("usual", 7);

  expect(await baseline.reports(0)).toEqual(await app.reports(0));
});
