import { listArchives } from "@/db/archives";
import { listPeople } from "@/db/people";
import { readPersonReport, readSummary } from "@/db/reports";
import { countTrackers } from "@/db/trackers";
import { loadSample } from "../../dev/sample/loadSample";
import { launch, TODAY } from "../support/builders";
import { createTestServices, select } from "../support/services";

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

  test("shows two circle patterns", async () => {
    const { patterns } = await services.db.read((tx) => readSummary(tx, services.clock.now()));

    expect(patterns.map(({ kind }) => kind)).toEqual(["fewer-visits", "warmer-kind"]);
  });

  test("has at least ten days in touch and a moment in each month of the last year", async () => {
    const fullMonths = await select(
      services,
      `select (? - day) / 30 as month from interactions where month < 12 group by month
      having count(distinct day) >= 10 and sum(warmth = 5 and note <> '') > 0`,
      TODAY,
    );

    expect(fullMonths).toHaveLength(12);
  });

  test("has a suggestion", () => {
    expect(reports.some(({ suggestion }) => suggestion)).toBe(true);
  });

  test("has trackers of both kinds", async () => {
    const counts = await services.db.read(countTrackers);

    expect(new Set(counts.map(({ kind }) => kind))).toEqual(new Set(["experiences", "words"]));
  });

  test("has two archives with a cover photo, and one that is kept covered", async () => {
    expect(await services.db.read(listArchives)).toMatchObject([
      { cover: expect.anything() },
      { isCovered: true },
      { cover: expect.anything() },
    ]);
  });
});
