import { saveHiddenNote } from "@/db/reports";
import type { NoteKind } from "@/domain/reports/patternNotes";
import type { Services } from "@/services/services";

export function hideNote({ db, clock }: Services, personId: string, kind: NoteKind): Promise<void> {
  return db.write((tx) => saveHiddenNote(tx, { personId, kind, hiddenAt: clock.now() }));
}
