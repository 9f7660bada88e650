import { putOffBackup } from "@/actions/backup/putOffBackup";
import { readDeviceState } from "@/db/deviceState";
import { shouldOfferBackup } from "@/domain/backup/offer";
import { dayOf } from "@/domain/days";
import { givenArchive } from "../support/archives";
import { givenPerson, launch } from "../support/builders";
import { backUp, restore } from "../support/journal";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
  await givenPerson(services);
});

async function isOfferedAfter(days, finishedAt) {
  services.clock.advanceDays(days);
  await launch(services);
  const history = await services.db.read(readDeviceState);
  return shouldOfferBackup(history, dayOf(services.clock.now()), finishedAt);
}

describe("on People, a backup", () => {
  test("is offered once a change has gone 30 days without one", async () => {
    expect([await isOfferedAfter(29), await isOfferedAfter(1)]).toEqual([false, true]);
  });

  test("is not put off by later changes", async () => {
    services.clock.advanceDays(29);
    await givenPerson(services);

    expect(await isOfferedAfter(1)).toBe(true);
  });

  test("is not offered while nothing has changed since the last", async () => {
    await backUp(services);

    expect([await isOfferedAfter(100), await isOfferedAfter(100)]).toEqual([false, false]);
  });

  test("is not offered for a journal that is as it was restored", async () => {
    await backUp(services);
    await givenPerson(services);
    await restore(services);

    expect(await isOfferedAfter(100)).toBe(false);
  });

  test("is put off for 30 days by Later", async () => {
    services.clock.advanceDays(40);
    await putOffBackup(services);

    expect([await isOfferedAfter(29), await isOfferedAfter(1)]).toEqual([false, true]);
  });

  test("is not put off by a Later from a clock that was a year ahead", async () => {
    services.clock.advanceDays(400);
    await putOffBackup(services);

    expect(await isOfferedAfter(-365)).toBe(true);
  });
});

describe("on an archive, a backup", () => {
  let finishedAt;
  beforeEach(async () => {
    await givenArchive(services);
    finishedAt = services.clock.now();
  });

  test.each([
    [0, true],
    [1, true],
    [2, false],
  ])("%i days after finishing is offered: %s", async (days, isOffered) => {
    expect(await isOfferedAfter(days, finishedAt)).toBe(isOffered);
  });

  test("is not offered once one holds the archive, whatever has changed since", async () => {
    services.clock.advanceDays(1);
    await backUp(services);
    await givenPerson(services);

    expect(await isOfferedAfter(0, finishedAt)).toBe(false);
  });

  test("is not offered after Later", async () => {
    await putOffBackup(services);

    expect(await isOfferedAfter(0, finishedAt)).toBe(false);
  });
});
