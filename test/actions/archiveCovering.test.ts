import { applyArchiveEdit } from "@/actions/archives/archiveEdits";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { coverArchive } from "@/actions/archives/coverArchive";
import { finishArchive } from "@/actions/archives/finishArchive";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { archiveOf, givenArchive, givenDraft, someWords } from "../support/archives";
import { givenPerson } from "../support/builders";
import { createTestServices } from "../support/services";

const LEAVING = { reason: "had-to-leave" };

let services, tomas;
beforeEach(async () => {
  services = await createTestServices();
  tomas = await givenPerson(services, { name: "Tomas" });
});

describe("covering", () => {
  const isCovered = async (id) => (await archiveOf(services, id)).isCovered;

  test("is off by default", async () => {
    expect(await isCovered(await givenArchive(services))).toBe(false);
  });

  test("is on by default for someone who had to leave", async () => {
    expect(await isCovered(await givenArchive(services, LEAVING))).toBe(true);
  });

  test("starts with their draft", async () => {
    expect(await isCovered(await givenDraft(services, tomas, LEAVING))).toBe(true);
  });

  test("ends if that reason was a slip", async () => {
    const draft = await givenDraft(services, tomas, LEAVING);

    await saveArchiveWords(services, draft, someWords({ reason: "moved" }), "title");

    expect(await isCovered(draft)).toBe(false);
  });

  test("stays off once the user has turned it off", async () => {
    const draft = await givenDraft(services, tomas, LEAVING);
    await coverArchive(services, draft, false);

    await finishArchive(services, draft, someWords(LEAVING));

    expect(await isCovered(draft)).toBe(false);
  });

  test("stays on through a new reason once the user has turned it on", async () => {
    const [id, other] = [await givenArchive(services), await givenArchive(services)];
    await coverArchive(services, id, true);

    await applyArchiveEdit(services, id, someWords({ reason: "moved" }));

    expect([await isCovered(id), await isCovered(other)]).toEqual([true, false]);
  });

  test("of a finished archive outlasts the reason that turned it on", async () => {
    const id = await givenArchive(services, LEAVING);

    await applyArchiveEdit(services, id, someWords({ reason: "died" }));

    expect(await isCovered(id)).toBe(true);
  });

  test("starts as soon as an edit chooses that reason, without waiting for Done", async () => {
    const id = await givenArchive(services);

    await saveArchiveWords(services, id, someWords(LEAVING), "title");

    expect(await isCovered(id)).toBe(true);
  });
});

test("covering takes the name out of a notification that is already waiting", async () => {
  const id = await givenArchive(services, { personId: tomas });
  await changeKeyDates(services, id, {
    add: { label: "Died", date: "2026-04-04", isRemembered: true },
  });

  await coverArchive(services, id, true);

  expect(services.reminders.pending()).toMatchObject([
    { text: "A day that you asked to remember." },
  ]);
});
