import { updatePerson } from "@/db/people";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function declineSuggestion(services: Services, personId: string): Promise<void> {
  return commit(services, ({ tx, now }) =>
    updatePerson(tx, personId, { suggestionDeclinedAt: now }),
  );
}
