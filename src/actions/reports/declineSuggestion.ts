import { updatePerson } from "@/db/people";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function declineSuggestion(services: Services, personId: string): Promise<void> {
  return commit(services, ({ tx, now }) =>
    updatePerson(tx, personId, { suggestionDeclinedAt: now }),
  );
}

/** Any earlier "Not now" had run out, or there would have been no suggestion to decline. */
export function undoDecline(services: Services, personId: string): Promise<void> {
  return commit(services, ({ tx }) => updatePerson(tx, personId, { suggestionDeclinedAt: null }));
}
