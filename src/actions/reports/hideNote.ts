import { deleteHiddenNotes, saveHiddenNote } from "@/db/hidden";
import { findPerson } from "@/db/people";
import { existing } from "@/domain/failures";
import type { NoteKind } from "@/domain/reports/patternNotes";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function hideNote(services: Services, personId: string, kind: NoteKind): Promise<void> {
  return commit(services, async ({ tx, now }) => {
    existing(await findPerson(tx, personId), "person");
    await saveHiddenNote(tx, { personId, kind, hiddenAt: now });
  });
}

/** Of one kind, or of every kind. */
export function showNotesAgain(
  services: Services,
  personId: string,
  kind?: NoteKind,
): Promise<void> {
  return commit(services, ({ tx }) => deleteHiddenNotes(tx, personId, kind));
}
