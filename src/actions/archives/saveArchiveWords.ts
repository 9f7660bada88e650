import { findWriting, isArchiveBegun, updateArchive } from "@/db/archives";
import { isCoveredFor } from "@/domain/archiveDefaults";
import { type ArchiveWords, areSameWords, type DraftStep } from "@/domain/archives";
import { existing } from "@/domain/failures";
import { withoutControls } from "@/domain/text";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { commitQuietly } from "../commitQuietly";
import { beginDraft } from "../steps/settleDrafts";

/**
 * Saves whatever has been typed, within the limits or not, and the step that the user is on.
 * A finished archive keeps its words, and the edit waits beside them.
 */
export async function saveArchiveWords(
  services: Services,
  archiveId: string,
  typed: ArchiveWords,
  draftStep: DraftStep,
): Promise<void> {
  const words = asStored(typed);
  // A draft's first words pause a reminder, which the phone has to hear of at once.
  const isBegun = await services.db.read((tx) => isArchiveBegun(tx, archiveId));
  const save = isBegun ? commitQuietly : commit;
  await save(services, async (change) => {
    const { tx } = change;
    const archive = existing(await findWriting(tx, archiveId), "archive");
    const isCovered = isCoveredFor(archive, words.reason);
    if (archive.finishedAt !== null) {
      const pendingWords = areSameWords(words, archive) ? null : words;
      return updateArchive(tx, archiveId, { pendingWords, isCovered });
    }
    await updateArchive(tx, archiveId, { ...words, draftStep, isCovered });
    if (!isBegun) await beginDraft(change, archiveId);
  });
}

function asStored({ title, personName, reason, letter }: ArchiveWords): ArchiveWords {
  return {
    title: withoutControls(title),
    personName: withoutControls(personName),
    reason,
    letter: withoutControls(letter),
  };
}
