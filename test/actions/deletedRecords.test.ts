import { applyArchiveEdit } from "@/actions/archives/archiveEdits";
import { addMoment, editMoment } from "@/actions/archives/archiveMoments";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { closeItem } from "@/actions/archives/closeItem";
import { coverArchive } from "@/actions/archives/coverArchive";
import { deleteArchive } from "@/actions/archives/deleteArchive";
import { finishArchive } from "@/actions/archives/finishArchive";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { startArchive } from "@/actions/archives/startArchive";
import { deleteContact } from "@/actions/contacts/deleteContact";
import { deleteGathering } from "@/actions/contacts/deleteGathering";
import { editContact } from "@/actions/contacts/editContact";
import { catchUpWith } from "@/actions/people/catchUpWith";
import { changeInterval } from "@/actions/people/changeInterval";
import { changeStage } from "@/actions/people/changeStage";
import { endSpace } from "@/actions/people/endSpace";
import { takeSpace } from "@/actions/people/takeSpace";
import { chooseCover } from "@/actions/photos/chooseCover";
import { removePhoto } from "@/actions/photos/removePhoto";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { undoConfirm } from "@/actions/reports/confirmSuggestion";
import { hideNote } from "@/actions/reports/hideNote";
import { addItems } from "@/actions/trackers/addItems";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { editItem } from "@/actions/trackers/editItem";
import { editTracker } from "@/actions/trackers/editTracker";
import { moveItem } from "@/actions/trackers/moveItem";
import { tickItem } from "@/actions/trackers/tickItem";
import { someWords } from "../support/archives";
import { TODAY } from "../support/builders";
import { createTestServices } from "../support/services";

/** By the record that an action is handed, with its further arguments. */
const ACTIONS = {
  person: [
    [catchUpWith, TODAY],
    [changeInterval, 7],
    [changeStage, "steady"],
    [takeSpace],
    [endSpace],
    [snoozeReminder],
    [hideNote, "cooling"],
    [undoConfirm, "a move"],
    [startArchive],
  ],
  contact: [[editContact, {}], [deleteContact], [deleteGathering]],
  tracker: [
    [addItems, "Sorry"],
    [editTracker, { title: "Soon", kind: "words", personId: null }],
  ],
  item: [[tickItem, true], [editItem, {}], [moveItem, 0], [deleteItem]],
  photo: [[chooseCover], [removePhoto]],
  archive: [
    [saveArchiveWords, someWords(), "letter"],
    [finishArchive, someWords()],
    [applyArchiveEdit, someWords()],
    [addMoment, { date: "1994", text: "The lake" }],
    [changeKeyDates, {}],
    [closeItem, { tracker: 0, item: 0 }, null],
    [coverArchive, true],
    [deleteArchive],
  ],
  moment: [[editMoment, { date: "1994", text: "The lake" }]],
};

describe.each(Object.entries(ACTIONS))("once the %s has been deleted", (noun, actions) => {
  test.each(actions.map(([action, ...rest]) => [action.name, action, rest]))(
    "%s says so",
    async (_name, action, rest) => {
      const services = await createTestServices();

      await expect(action(services, "gone", ...rest)).rejects.toThrow(
        `This ${noun} is no longer in your journal.`,
      );
    },
  );
});
