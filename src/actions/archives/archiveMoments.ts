import { readHoldings } from "@/db/archiveHoldings";
import {
  deleteArchiveMomentRow,
  deleteCopyOfNote,
  findArchiveMoment,
  insertArchiveMoments,
  updateArchiveMoment,
} from "@/db/archiveMoments";
import { findArchive } from "@/db/archives";
import { notesNotHeld } from "@/domain/archiveDefaults";
import { type MomentDetails, momentSchema } from "@/domain/archiveMoments";
import { checked, existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { copyNotes } from "../steps/copyIntoArchive";
import { beginDraft, noteChoice } from "../steps/settleDrafts";

/** Copies a contact's note into an archive, or keeps it out. */
export function chooseMoment(
  services: Services,
  archiveId: string,
  contactId: string,
  isChosen: boolean,
): Promise<void> {
  return commit(services, async (change) => {
    const { tx } = change;
    await noteChoice(change, archiveId, [contactId], isChosen);
    if (!isChosen) return deleteCopyOfNote(tx, archiveId, contactId);

    const archive = existing(await findArchive(tx, archiveId), "archive");
    const { theirNotes, moments } = await readHoldings(tx, archive);
    const note = theirNotes.find(({ id }) => id === contactId);
    await copyNotes(change, archiveId, notesNotHeld([existing(note, "note")], moments));
  });
}

export function addMoment(
  services: Services,
  archiveId: string,
  input: MomentDetails,
): Promise<void> {
  return commit(services, async (change) => {
    const { tx, now, today, newId } = change;
    existing(await findArchive(tx, archiveId), "archive");
    const details = checked(momentSchema(today), input);
    await insertArchiveMoments(tx, [{ ...details, id: newId(), archiveId, createdAt: now }]);
    await beginDraft(change, archiveId);
  });
}

export function editMoment(
  services: Services,
  momentId: string,
  input: MomentDetails,
): Promise<void> {
  return commit(services, async ({ tx, today }) => {
    const { date } = existing(await findArchiveMoment(tx, momentId), "moment");
    await updateArchiveMoment(tx, momentId, checked(momentSchema(today, date), input));
  });
}

export function removeMoment(services: Services, momentId: string): Promise<void> {
  return commit(services, ({ tx }) => deleteArchiveMomentRow(tx, momentId));
}
