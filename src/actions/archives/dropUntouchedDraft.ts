import { findArchive } from "@/db/archives";
import { isUntouchedDraft } from "@/domain/archives";
import type { Services } from "@/services/services";
import { deleteArchive } from "./deleteArchive";

/** A glance at the first step must not leave a draft behind, with the person's reminders paused. */
export async function dropUntouchedDraft(services: Services, archiveId: string): Promise<void> {
  const archive = await services.db.read((tx) => findArchive(tx, archiveId));
  if (archive && isUntouchedDraft(archive)) await deleteArchive(services, archiveId);
}
