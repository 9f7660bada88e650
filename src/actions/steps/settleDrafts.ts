import { deleteUntouchedDrafts, markDraftsBegun, type WhichDrafts } from "@/db/archiveDrafts";
import { findArchive, updateArchive } from "@/db/archives";
import { existing } from "@/domain/failures";
import type { Change } from "./change";
import { replanReminders } from "./replanReminders";

/** Follows a change to an archive. The first one to a draft puts its person at rest. */
export async function beginDraft(change: Change, archiveId: string): Promise<void> {
  const resting = await markDraftsBegun(change.tx, { id: archiveId });
  if (resting.length > 0) await replanReminders(change, resting);
}

/** Keeps the drafts that hold something, and deletes the others. */
export async function settleDrafts(change: Change, which?: WhichDrafts): Promise<void> {
  const affected = [
    ...(await deleteUntouchedDrafts(change.tx, which)),
    ...(await markDraftsBegun(change.tx, which)),
  ];
  if (affected.length > 0) await replanReminders(change, affected);
}

/** Notes what the user said about these, so that no default overrules it. */
export async function noteChoice(
  change: Change,
  archiveId: string,
  subjects: string[],
  isChosen: boolean,
): Promise<void> {
  const { draftChoices } = existing(await findArchive(change.tx, archiveId), "archive");
  const said = Object.fromEntries(subjects.map((subject) => [subject, isChosen]));
  await updateArchive(change.tx, archiveId, { draftChoices: { ...draftChoices, ...said } });
  await beginDraft(change, archiveId);
}
