import { updateItems } from "@/db/trackerItems";
import { checked } from "@/domain/failures";
import { storedNoteSchema } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { commitQuietly, type Work } from "../commitQuietly";

/** For each keystroke. */
export function savePrivateNote(services: Services, itemId: string, typed: string): Promise<void> {
  return commitQuietly(services, writing(itemId, typed));
}

/** For when the editor closes, so that the note's earlier wordings leave the log. */
export function finishPrivateNote(
  services: Services,
  itemId: string,
  typed: string,
): Promise<void> {
  return commit(services, writing(itemId, typed));
}

function writing(itemId: string, typed: string): Work<void> {
  return async ({ tx }) => {
    await updateItems(tx, [itemId], { privateNote: checked(storedNoteSchema, typed) });
  };
}
