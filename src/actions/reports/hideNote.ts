import { saveHiddenNote } from "@/db/reports";
import type { NoteKind } from "@/domain/reports/patternNotes";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function hideNote(services: Services, personId: string, kind: NoteKind): Promise<void> {
  return commit(services, ({ tx, now }) => saveHiddenNote(tx, { personId, kind, hiddenAt: now }));
}
