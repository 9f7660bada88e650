import { deleteArchiveRow, findArchive } from "@/db/archives";
import { isUntouchedDraft } from "@/domain/archives";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { replanReminders } from "../steps/replanReminders";

/** A glance at the first step must not leave a draft behind, with the person's reminders paused. */
export function dropUntouchedDraft(services: Services, archiveId: string): Promise<void> {
  return commit(services, async (change) => {
    const archive = await findArchive(change.tx, archiveId);
    if (!archive || !isUntouchedDraft(archive)) return;
    await deleteArchiveRow(change.tx, archiveId);
    if (archive.personId !== null) await replanReminders(change, archive.personId);
  });
}
