import { findArchive, updateArchive } from "@/db/archives";
import { isCoveredFor } from "@/domain/archiveDefaults";
import { type ArchiveWords, archiveWordsSchema } from "@/domain/archives";
import { checked, existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { copyPerson } from "../steps/copyIntoArchive";
import { moveToStage } from "../steps/moveToStage";

export function finishArchive(
  services: Services,
  archiveId: string,
  typed: ArchiveWords,
): Promise<void> {
  return commit(services, async (change) => {
    const draft = existing(await findArchive(change.tx, archiveId), "archive");
    if (draft.finishedAt !== null) return;
    const words = checked(archiveWordsSchema, typed);
    await updateArchive(change.tx, archiveId, {
      ...words,
      isCovered: isCoveredFor(draft, words.reason),
      isBegun: true,
      finishedAt: change.now,
    });
    if (draft.personId === null) return;
    await copyPerson(change, { ...draft, ...words }, draft.personId);
    await moveToStage(change, draft.personId, "farewell");
  });
}
