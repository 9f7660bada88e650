import { readFileSync } from "node:fs";
import path from "node:path";
import { addMoment, chooseMoment } from "@/actions/archives/archiveMoments";
import { closeItem } from "@/actions/archives/closeItem";
import { finishArchive } from "@/actions/archives/finishArchive";
import { readHoldings } from "@/db/archiveHoldings";
import { latestWords, stepOfEdit } from "@/domain/archives";
import { groupSnapshot } from "@/domain/archiveSnapshots";
import { endingOf } from "@/domain/snapshotWording";
import { createNodeServices } from "../../dev/standIns/nodeServices";
import { archiveOf, momentTextsOf } from "../support/archives";
import { launch, profileOf } from "../support/builders";

const JOURNAL = path.join(__dirname, "../fixtures/release-1/journal.db");
const ROSE = "9fcb0c76-b3f0-49e2-af45-629c6ae1747d";
const DRAFT = "b961bad0-a0ab-4ffa-899d-a249cb1faa80";
const HALF_EDITED = "1425abaa-cac2-4f6f-baf0-78f3606f3be9";

let services;
beforeEach(async () => {
  services = await createNodeServices("2027-01-08T12:00", new Uint8Array(readFileSync(JOURNAL)));
  await launch(services);
});

async function endingsOf(id) {
  const { trackerSnapshot, reason } = await archiveOf(services, id);
  return groupSnapshot(trackerSnapshot, reason).flatMap(({ heading, items }) =>
    items.map((item) => [heading, endingOf(item, reason)]),
  );
}

describe("an archive from the first release", () => {
  test("tells every item of its snapshot", async () => {
    expect(await endingsOf(ROSE)).toEqual([
      ["What was said", "August 11, 2026 · At a dance that she had sworn not to go to"],
      ["What was said", "October 18, 2026"],
      ["Still with you", ""],
    ]);
  });

  test("can gain a closing", async () => {
    await closeItem(services, ROSE, { tracker: 0, item: 2 }, { kind: "said", on: "2027-01-08" });

    expect((await endingsOf(ROSE))[2][1]).toBe("Said in my letter · January 8, 2027");
  });

  test("can gain moments, from memory and from the journal", async () => {
    const archive = await archiveOf(services, ROSE);
    const [contact] = (await services.db.read((tx) => readHoldings(tx, archive))).theirNotes;

    await chooseMoment(services, ROSE, contact.id, true);
    await addMoment(services, ROSE, { date: "2003", text: "The peas" });

    expect(await momentTextsOf(services, ROSE)).toEqual(["The peas", contact.note]);
  });

  test("opens its waiting edit on the title that it lacks", async () => {
    expect(stepOfEdit(await archiveOf(services, HALF_EDITED))).toBe("title");
  });

  test("that was still a draft can be finished", async () => {
    const draft = await archiveOf(services, DRAFT);

    await finishArchive(services, DRAFT, { ...latestWords(draft), title: "Next door" });

    expect((await archiveOf(services, DRAFT)).letter).toBe("Half a letter");
    expect((await profileOf(services, draft.personId)).stage).toBe("farewell");
  });
});
