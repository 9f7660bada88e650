import {
  addArchiveNote,
  deleteArchiveNote,
  editArchiveNote,
} from "@/actions/archives/archiveNotes";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { deleteArchive } from "@/actions/archives/deleteArchive";
import { finishArchive } from "@/actions/archives/finishArchive";
import { includePhotos } from "@/actions/archives/includePhotos";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { startArchive } from "@/actions/archives/startArchive";
import { deleteContact } from "@/actions/contacts/deleteContact";
import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { addPerson } from "@/actions/people/addPerson";
import { changeInterval } from "@/actions/people/changeInterval";
import { changeStage } from "@/actions/people/changeStage";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { chooseCover } from "@/actions/photos/chooseCover";
import { editPhoto } from "@/actions/photos/editPhoto";
import { removePhoto } from "@/actions/photos/removePhoto";
import { replacePersonCover } from "@/actions/photos/replacePersonCover";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { declineSuggestion } from "@/actions/reports/declineSuggestion";
import { hideNote } from "@/actions/reports/hideNote";
import { refreshScores } from "@/actions/scores/refreshScores";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { savePreferences } from "@/actions/settings/savePreferences";
import { setCrashReports } from "@/actions/settings/setCrashReports";
import { setLock } from "@/actions/settings/setLock";
import { addItems } from "@/actions/trackers/addItems";
import { createTracker } from "@/actions/trackers/createTracker";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { deleteTracker } from "@/actions/trackers/deleteTracker";
import { editItem } from "@/actions/trackers/editItem";
import { editTracker } from "@/actions/trackers/editTracker";
import { moveItem } from "@/actions/trackers/moveItem";
import { tickItem } from "@/actions/trackers/tickItem";
import { undoDeleteItem } from "@/actions/trackers/undoDeleteItem";
import { someWords } from "../support/archives";
import { aContact, ago, aPerson, givenPerson, launch } from "../support/builders";
import { failStep, snapshotOf } from "../support/faults";
import { backUp, dumpJournal, givenFullJournal, restore } from "../support/journal";
import { givenPhotos, somePicked } from "../support/photos";
import { createTestServices, select } from "../support/services";

let the, openCopy;
beforeAll(async () => {
  const services = await createTestServices();
  the = await givenFullJournal(services);
  const [extraPhoto] = await givenPhotos(services, the.maya, 1);
  await backUp(services);
  // From here on the journal and its backup differ, in records and in files.
  await removePhoto(services, extraPhoto);
  [the.otherPhoto] = await givenPhotos(services, await givenPerson(services), 1);
  [[the.contact]] = await select(services, "select id from interactions");
  [[the.note]] = await select(services, "select id from archive_notes");
  const [extraItem] = await addItems(services, the.tracker, "Extra");
  the.deletedItem = (await deleteItem(services, extraItem)).item;
  openCopy = snapshotOf(services);
});

const A_NOTE = { date: "2027-03-02", text: "Words" };
const A_TRACKER = { title: "New", kind: "words", personId: null };

const ACTIONS = {
  addPerson: (on) => addPerson(on, aPerson()),
  editPerson: (on) => editPerson(on, the.maya, aPerson({ name: "Maja", stage: "steady" })),
  changeStage: (on) => changeStage(on, the.maya, "farewell"),
  changeInterval: (on) => changeInterval(on, the.maya, 90),
  deletePerson: (on) => deletePerson(on, the.maya),
  logContact: (on) => logContact(on, the.maya, aContact(), [the.openItem]),
  editContact: (on) => editContact(on, the.contact, aContact({ at: ago(20) })),
  deleteContact: (on) => deleteContact(on, the.contact),
  refreshScores: (on) => refreshScores({ ...on, clock: { now: () => ago(-20) } }),
  snoozeReminder: (on) => snoozeReminder(on, the.maya),
  hideNote: (on) => hideNote(on, the.maya, "warming"),
  declineSuggestion: (on) => declineSuggestion(on, the.maya),
  createTracker: (on) => createTracker(on, A_TRACKER),
  editTracker: (on) => editTracker(on, the.tracker, A_TRACKER),
  deleteTracker: (on) => deleteTracker(on, the.tracker),
  addItems: (on) => addItems(on, the.tracker, "One\nTwo"),
  tickItem: (on) => tickItem(on, the.openItem, true),
  editItem: (on) => editItem(on, the.openItem, { text: "New", doneOn: null, outcome: "" }),
  moveItem: (on) => moveItem(on, the.openItem, 0),
  deleteItem: (on) => deleteItem(on, the.openItem),
  undoDeleteItem: (on) => undoDeleteItem(on, the.deletedItem),
  addPhotos: (on) => givenPhotos(on, the.maya, 1),
  editPhoto: (on) => editPhoto(on, the.photo, { caption: "New", takenAt: null }),
  chooseCover: (on) => chooseCover(on, the.otherPhoto),
  replacePersonCover: (on) => replacePersonCover(on, the.maya, somePicked(1)[0]),
  removePhoto: (on) => removePhoto(on, the.photo),
  startArchive: (on) => startArchive(on, the.maya),
  saveArchiveWords: (on) => saveArchiveWords(on, the.draft, someWords(), "dates"),
  changeKeyDates: (on) => changeKeyDates(on, the.draft, { add: { label: "Met", date: "2001" } }),
  includePhotos: (on) => includePhotos(on, the.draft, the.maya, [the.photo]),
  finishArchive: (on) => finishArchive(on, the.draft, someWords()),
  discardDraft: (on) => deleteArchive(on, the.draft),
  deleteArchive: (on) => deleteArchive(on, the.archive),
  addArchiveNote: (on) => addArchiveNote(on, the.archive, A_NOTE),
  editArchiveNote: (on) => editArchiveNote(on, the.note, A_NOTE),
  deleteArchiveNote: (on) => deleteArchiveNote(on, the.note),
  savePreferences: (on) => savePreferences(on, { quietEnd: "13:00" }),
  setLock: (on) => setLock(on, true),
  setCrashReports: (on) => setCrashReports(on, true),
  deleteAllData,
  saveBackup: backUp,
  restoreBackup: restore,
};

/** What an action leaves in the database, and what the phone holds after the next launch. */
async function outcomeOf(action, failingStep) {
  const services = await openCopy();
  const stopCounting = failStep(services, failingStep);
  const [{ status }] = await Promise.allSettled([action(services)]);
  const steps = stopCounting();

  const { files: _files, ...records } = await dumpJournal(services, ["notification_id"]);
  await launch(services);
  const afterLaunch = {
    journal: await dumpJournal(services),
    pending: new Set(services.reminders.pending()),
  };
  return { steps, status, state: { records, afterLaunch } };
}

test.each(Object.entries(ACTIONS))(
  "whichever step of %s fails, it is done wholly or reported as not done",
  async (_name, action) => {
    const untouched = await outcomeOf(async () => {});
    const done = await outcomeOf(action);
    expect(done.status).toBe("fulfilled");

    for (let step = 1; step <= done.steps; step += 1) {
      const { status, state } = await outcomeOf(action, step);

      expect({ step, state }).toEqual({
        step,
        state: status === "fulfilled" ? done.state : untouched.state,
      });
    }
  },
);

test("whichever step of a backup fails, journal.json exists only if it is reported as saved", async () => {
  const { steps } = await outcomeOf(backUp);

  for (let step = 1; step <= steps; step += 1) {
    const services = await openCopy();
    services.backupFolders.files.clear();
    failStep(services, step);

    const [{ status }] = await Promise.allSettled([backUp(services)]);

    expect(services.backupFolders.files.has("journal.json")).toBe(status === "fulfilled");
  }
});
