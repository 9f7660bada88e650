import { findArchive, updateArchive } from "@/db/archives";
import { isCoveredFor } from "@/domain/archiveDefaults";
import { type ArchiveWords, archiveWordsSchema } from "@/domain/archives";
import { checked, existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";

/** The one way that a finished archive's words are replaced. */
export function applyArchiveEdit(
  services: Services,
  archiveId: string,
  typed: ArchiveWords,
): Promise<void> {
  return commit(services, async ({ tx }) => {
    const archive = existing(await findArchive(tx, archiveId), "archive");
    await updateArchive(tx, archiveId, {
      ...checked(archiveWordsSchema, typed),
      isCovered: isCoveredFor(archive, typed.reason),
      pendingWords: null,
    });
  });
}

export function discardArchiveEdit(services: Services, archiveId: string): Promise<void> {
  return commit(services, ({ tx }) => updateArchive(tx, archiveId, { pendingWords: null }));
}
