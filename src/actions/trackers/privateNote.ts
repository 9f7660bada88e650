import { updateItems } from "@/db/trackerItems";
import { checked } from "@/domain/failures";
import { storedNoteSchema } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { commitQuietly } from "../commitQuietly";

/** For each keystroke. */
export function savePrivateNote(services: Services, itemId: string, typed: string): Promise<void> {
  return commitQuietly(services, async ({ tx }) => {
    await updateItems(tx, [itemId], { privateNote: checked(storedNoteSchema, typed) });
  });
}

/** The follow-up that the keystrokes skipped, so that the note's earlier wordings leave the log. */
export function finishPrivateNote(services: Services): Promise<void> {
  return commit(services, () => Promise.resolve());
}
