import { updatePerson } from "@/db/people";
import type { Services } from "@/services/services";

export function declineSuggestion({ db, clock }: Services, personId: string): Promise<void> {
  return db.write((tx) => updatePerson(tx, personId, { suggestionDeclinedAt: clock.now() }));
}
