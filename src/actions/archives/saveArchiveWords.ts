import { findArchive, updateArchive } from "@/db/archives";
import { type ArchiveWords, archiveWordsSchema, type DraftStep } from "@/domain/archives";
import { existing } from "@/domain/failures";
import { withoutControls } from "@/domain/text";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";

/** Saves whatever has been typed, within the limits or not, and the step that the user is on. */
export function saveArchiveWords(
  services: Services,
  archiveId: string,
  words: ArchiveWords,
  draftStep: DraftStep,
): Promise<void> {
  return commitQuietly(services, async ({ tx }) => {
    const { finishedAt } = existing(await findArchive(tx, archiveId), "archive");
    if (finishedAt === null) return updateArchive(tx, archiveId, { ...asTyped(words), draftStep });

    const { data: valid } = archiveWordsSchema.safeParse(words);
    await updateArchive(
      tx,
      archiveId,
      valid ? { ...valid, pendingWords: null } : { pendingWords: words },
    );
  });
}

function asTyped({ title, personName, reason, letter }: ArchiveWords): ArchiveWords {
  return {
    title: withoutControls(title),
    personName: withoutControls(personName),
    reason,
    letter: withoutControls(letter),
  };
}
