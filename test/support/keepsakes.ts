import { addArchiveNote } from "@/actions/archives/archiveNotes";
import { savePdf } from "@/actions/pdf/savePdf";
import { insertArchiveMoments } from "@/db/archiveMoments";
import { updateArchive } from "@/db/archives";
import { DEFAULT_CHOICE } from "@/domain/keepsake";
import { givenArchive } from "./archives";

export const EVERY_PART = { ...DEFAULT_CHOICE, done: true, unfinished: true, notes: true };

/** An archive with every part but photos. Each of the user's texts ends in `ending`. */
export async function givenKeepsake(services, { ending = "", ...words } = {}) {
  const item = (text, details) => ({ text: text + ending, doneOn: null, outcome: "", ...details });
  const archiveId = await givenArchive(services, {
    title: `The long way home${ending}`,
    personName: `Dad${ending}`,
    letter: `Dear Dad, the shed door sticks again.${ending}`,
    ...words,
  });
  const moment = (date, kind, text) => {
    const id = services.newId();
    return { id, archiveId, date, kind, text: text + ending, createdAt: services.clock.now() };
  };

  await services.db.write(async (tx) => {
    await updateArchive(tx, archiveId, {
      keyDates: [
        { label: `Born in Whitby${ending}`, date: "1954-06-12" },
        { label: "Died at home", date: "2027-03-04" },
      ],
      trackerSnapshot: [
        {
          title: `While there is time${ending}`,
          kind: "words",
          items: [
            item("Thank you for the bike", {
              doneOn: "2027-02-14",
              outcome: `He pretended not to hear${ending}`,
              privateNote: "Do not cry first",
            }),
            item("I am sorry about 2014", { closing: { kind: "said", on: "2027-03-09" } }),
            item("You were right about the roof", { privateNote: "He was not" }),
          ],
        },
      ],
    });
    await insertArchiveMoments(tx, [
      moment("1994", null, "He ran beside the bike the whole pier, and never said when he let go."),
      moment("2027-02-14", "visit", "He ate a whole bag of chips."),
    ]);
  });
  await addArchiveNote(services, archiveId, {
    date: "2027-03-10",
    text: `Your daffodils are up.${ending}`,
  });
  return archiveId;
}

export const printArchive = (services, archiveId, choice = {}) =>
  savePdf(services, {
    archiveId,
    choice: { ...DEFAULT_CHOICE, ...choice },
    folder: services.backupFolders.folder,
  });
