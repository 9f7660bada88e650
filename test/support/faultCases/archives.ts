import { applyArchiveEdit, discardArchiveEdit } from "@/actions/archives/archiveEdits";
import {
  addMoment,
  chooseMoment,
  editMoment,
  removeMoment,
} from "@/actions/archives/archiveMoments";
import {
  addArchiveNote,
  deleteArchiveNote,
  editArchiveNote,
} from "@/actions/archives/archiveNotes";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { closeItem } from "@/actions/archives/closeItem";
import { coverArchive } from "@/actions/archives/coverArchive";
import { deleteArchive } from "@/actions/archives/deleteArchive";
import { finishArchive } from "@/actions/archives/finishArchive";
import { includePhotos } from "@/actions/archives/includePhotos";
import { leaveOutPhoto } from "@/actions/archives/leaveOutPhoto";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { startArchive } from "@/actions/archives/startArchive";
import { deletePerson } from "@/actions/people/deletePerson";
import { givenDraft, givenNote, momentsOf, someWords } from "../archives";
import { givenPerson } from "../builders";
import { givenPhotos } from "../photos";

const A_NOTE = { date: "2027-03-02", text: "Words" };
const A_MOMENT = { date: "1994", text: "The pier" };

/** Adds what these cases need to a full journal. */
export async function givenArchiveCases(services, the) {
  await addMoment(services, the.archive, { date: "1990", text: "The bike" });
  const [moment] = await momentsOf(services, the.archive);
  const ann = await givenPerson(services, { name: "Ann" });
  await givenPhotos(services, ann, 1);
  return {
    moment: moment.id,
    personOfFullDraft: ann,
    noteOnOffer: await givenNote(services, ann, "A long walk"),
    fullDraft: await givenDraft(services, ann),
  };
}

export const archivesCases = {
  startArchive: (on, the) => startArchive(on, the.maya),
  saveArchiveWords: (on, the) => saveArchiveWords(on, the.draft, someWords(), "dates"),
  changeKeyDates: (on, the) =>
    changeKeyDates(on, the.draft, { add: { label: "Met", date: "2001" } }),
  includePhotos: (on, the) => includePhotos(on, the.draft, the.maya, [the.photo]),
  finishArchive: (on, the) => finishArchive(on, the.draft, someWords()),
  leaveOutPhoto: (on, the) => leaveOutPhoto(on, the.draft, the.photo),
  chooseMoment: (on, the) => chooseMoment(on, the.fullDraft, the.noteOnOffer, true),
  addMoment: (on, the) => addMoment(on, the.archive, A_MOMENT),
  editMoment: (on, the) => editMoment(on, the.moment, A_MOMENT),
  removeMoment: (on, the) => removeMoment(on, the.moment),
  closeItem: (on, the) =>
    closeItem(on, the.archive, { tracker: 0, item: 0 }, { kind: "let-go", on: "2027-03-02" }),
  coverArchive: (on, the) => coverArchive(on, the.archive, true),
  applyArchiveEdit: (on, the) => applyArchiveEdit(on, the.archive, someWords({ letter: "New" })),
  discardArchiveEdit: (on, the) => discardArchiveEdit(on, the.archive),
  finishWithDefaults: (on, the) => finishArchive(on, the.fullDraft, someWords()),
  deletePersonWithDraft: (on, the) => deletePerson(on, the.personOfFullDraft),
  discardDraft: (on, the) => deleteArchive(on, the.draft),
  deleteArchive: (on, the) => deleteArchive(on, the.archive),
  addArchiveNote: (on, the) => addArchiveNote(on, the.archive, A_NOTE),
  editArchiveNote: (on, the) => editArchiveNote(on, the.note, A_NOTE),
  deleteArchiveNote: (on, the) => deleteArchiveNote(on, the.note),
};
