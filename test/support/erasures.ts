import { applyArchiveEdit, discardArchiveEdit } from "@/actions/archives/archiveEdits";
import { addMoment, editMoment, removeMoment } from "@/actions/archives/archiveMoments";
import {
  addArchiveNote,
  deleteArchiveNote,
  editArchiveNote,
} from "@/actions/archives/archiveNotes";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { closeWriter } from "@/actions/archives/closeWriter";
import { deleteArchive } from "@/actions/archives/deleteArchive";
import { finishArchive } from "@/actions/archives/finishArchive";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { deleteContact } from "@/actions/contacts/deleteContact";
import { deleteGathering } from "@/actions/contacts/deleteGathering";
import { editContact } from "@/actions/contacts/editContact";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { editPhoto } from "@/actions/photos/editPhoto";
import { removePhoto } from "@/actions/photos/removePhoto";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { deleteTracker } from "@/actions/trackers/deleteTracker";
import { editItem } from "@/actions/trackers/editItem";
import { editTracker } from "@/actions/trackers/editTracker";
import { letOpenItemsGo, undoLettingGo } from "@/actions/trackers/letOpenItemsGo";
import { finishPrivateNote, savePrivateNote } from "@/actions/trackers/privateNote";
import { givenArchive, givenDraft, givenNote, momentsOf, someWords } from "./archives";
import { aPerson, givenPerson, launch } from "./builders";
import { givenPeople } from "./contacts";
import { givenPhotos } from "./photos";
import { select } from "./services";
import { givenItem, givenTracker, itemOf } from "./trackers";

/** It can stand in any field, a phone number's included. */
export const SECRET = "0155501234567";

/** `write` stores the secret. Each way to erase it is handed what `write` returned. */
const place = (name, write, ways) =>
  Object.entries(ways).map(([way, erase]) => ({ name, way, write, erase }));

const ofPeople = ["name", "phone", "notes"].flatMap((field) =>
  place(`a person's ${field}`, (on) => givenPerson(on, { [field]: SECRET }), {
    editPerson: (on, id) => editPerson(on, id, aPerson({ phone: "" })),
    deletePerson,
    deleteAllData,
  }),
);

const rewordContact = (on, id) => editContact(on, id, { note: "New" });
const ofContacts = [
  ...place("a contact's note", async (on) => givenNote(on, await givenPerson(on), SECRET), {
    editContact: rewordContact,
    deleteContact,
  }),
  ...place(
    "a gathering's note",
    async (on) => givenNote(on, await givenPeople(on, ["Ana", "Bo"]), SECRET),
    {
      editContact: rewordContact,
      deleteGathering,
    },
  ),
];

async function givenPrivateNote(on) {
  const id = await givenItem(on);
  await savePrivateNote(on, id, SECRET);
  return id;
}

async function givenReason(on) {
  const { id } = await givenTracker(on, { items: ["Sail"] });
  return letOpenItemsGo(on, id, SECRET);
}

const ofTrackers = [
  ...place("a tracker's title", async (on) => (await givenTracker(on, { title: SECRET })).id, {
    editTracker: (on, id) => editTracker(on, id, { title: "New", kind: "words", personId: null }),
    deleteTracker,
  }),
  ...["text", "outcome"].flatMap((field) =>
    place(`an item's ${field}`, (on) => givenItem(on, { [field]: SECRET }), {
      editItem: (on, id) => editItem(on, id, { [field]: "New" }),
      deleteItem,
      deleteTracker: async (on, id) => deleteTracker(on, (await itemOf(on, id)).trackerId),
    }),
  ),
  ...place("a private note", givenPrivateNote, {
    finishPrivateNote: (on, id) => savePrivateNote(on, id, "New").then(() => finishPrivateNote(on)),
    "typing, a kill and a launch": (on, id) =>
      savePrivateNote(on, id, "New").then(() => launch(on)),
    deleteItem,
  }),
  ...place("why an item was let go", givenReason, {
    editItem: (on, [{ id }]) => editItem(on, id, { letGoReason: "New" }),
    undoLettingGo,
  }),
];

async function givenCaption(on) {
  const [id] = await givenPhotos(on, await givenPerson(on), 1);
  await editPhoto(on, id, { caption: SECRET, takenAt: null });
  return id;
}

const ofPhotos = place("a caption", givenCaption, {
  editPhoto: (on, id) => editPhoto(on, id, { caption: "", takenAt: null }),
  removePhoto,
});

const typeWords = (on, id, words) => saveArchiveWords(on, id, someWords(words), "letter");
const applyEdit = (on, id) => applyArchiveEdit(on, id, someWords());
const typeOverAndClose = (on, id) => typeWords(on, id).then(() => closeWriter(on, id));

async function givenEdit(on, words) {
  const id = await givenArchive(on);
  await typeWords(on, id, words);
  return id;
}

// The letter is long enough to spill onto pages of its own.
const WORDS = { title: SECRET, personName: SECRET, letter: `${SECRET} `.repeat(700) };
const ofArchiveWords = Object.entries(WORDS).flatMap(([field, text]) => [
  ...place(`a draft's ${field}`, (on) => givenDraft(on, null, { [field]: text }), {
    closeWriter: typeOverAndClose,
    finishArchive: (on, id) => finishArchive(on, id, someWords()),
    deleteArchive,
  }),
  ...place(`an archive's ${field}`, (on) => givenArchive(on, { [field]: text }), {
    applyArchiveEdit: applyEdit,
    deleteArchive,
  }),
  ...place(`an unfinished edit's ${field}`, (on) => givenEdit(on, { [field]: text }), {
    closeWriter: typeOverAndClose,
    applyArchiveEdit: applyEdit,
    discardArchiveEdit,
  }),
]);

const KEY_DATE = { label: SECRET, date: "1978" };

async function givenKeyDate(on) {
  const id = await givenArchive(on);
  await changeKeyDates(on, id, { add: KEY_DATE });
  return id;
}

async function givenMoment(on) {
  const archive = await givenArchive(on);
  await addMoment(on, archive, { date: "1994", text: SECRET });
  return (await momentsOf(on, archive))[0].id;
}

async function givenArchiveNote(on) {
  await addArchiveNote(on, await givenArchive(on), { date: "2027-03-01", text: SECRET });
  const [[id]] = await select(on, "select id from archive_notes where text = ?", SECRET);
  return id;
}

const ofArchiveParts = [
  ...place("a key date", givenKeyDate, {
    changeKeyDates: (on, id) => changeKeyDates(on, id, { remove: KEY_DATE }),
    deleteArchive,
  }),
  ...place("a moment", givenMoment, {
    editMoment: (on, id) => editMoment(on, id, { date: "1994", text: "New" }),
    removeMoment,
  }),
  ...place("an archive note", givenArchiveNote, {
    editArchiveNote: (on, id) => editArchiveNote(on, id, { date: "2027-03-01", text: "New" }),
    deleteArchiveNote,
  }),
];

/** Each place where the user can type, with each way to delete or reword what is there. */
export const ERASURES = [
  ofPeople,
  ofContacts,
  ofTrackers,
  ofPhotos,
  ofArchiveWords,
  ofArchiveParts,
].flat();
