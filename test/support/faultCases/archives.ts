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
import { someWords } from "../archives";

const A_NOTE = { date: "2027-03-02", text: "Words" };

export const archivesCases = {
  startArchive: (on, the) => startArchive(on, the.maya),
  saveArchiveWords: (on, the) => saveArchiveWords(on, the.draft, someWords(), "dates"),
  changeKeyDates: (on, the) =>
    changeKeyDates(on, the.draft, { add: { label: "Met", date: "2001" } }),
  includePhotos: (on, the) => includePhotos(on, the.draft, the.maya, [the.photo]),
  finishArchive: (on, the) => finishArchive(on, the.draft, someWords()),
  discardDraft: (on, the) => deleteArchive(on, the.draft),
  deleteArchive: (on, the) => deleteArchive(on, the.archive),
  addArchiveNote: (on, the) => addArchiveNote(on, the.archive, A_NOTE),
  editArchiveNote: (on, the) => editArchiveNote(on, the.note, A_NOTE),
  deleteArchiveNote: (on, the) => deleteArchiveNote(on, the.note),
};
