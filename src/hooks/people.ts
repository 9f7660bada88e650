import { endSpace } from "@/actions/people/endSpace";
import { takeSpace } from "@/actions/people/takeSpace";
import { countUnarchived } from "@/db/archiveHoldings";
import { findProfile, listPeople } from "@/db/people";
import { dayOf } from "@/domain/days";
import {
  entriesFor,
  type ListedPerson,
  type PersonEntry,
  type PersonProfile,
} from "@/domain/peopleList";
import type { Unarchived } from "@/domain/personDeletion";
import { showToast } from "@/state/toast";
import { type Outcome, useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function usePeople(): JournalQuery<ListedPerson[]> {
  return useJournalQuery(["people"], listPeople);
}

/** The upkeep has it read again whenever a reminder falls due. */
export function usePersonEntries(): JournalQuery<PersonEntry[]> {
  return useJournalQuery(["person-entries"], async (tx, now) =>
    entriesFor(await listPeople(tx), now),
  );
}

export function usePerson(id: string): JournalQuery<PersonProfile> {
  return useJournalQuery(["person", id], (tx) => findProfile(tx, id));
}

export function useUnarchived(personId: string): JournalQuery<Unarchived> {
  return useJournalQuery(["unarchived", personId], (tx, now) =>
    countUnarchived(tx, personId, dayOf(now)),
  );
}

/** Takes space from someone, or ends it, and says what follows. */
export function useSetSpace(personId: string): (isTaking: boolean) => Promise<Outcome<void>> {
  const take = useAction(takeSpace);
  const end = useAction(endSpace);
  return async (isTaking) => {
    const outcome = await (isTaking ? take : end)(personId);
    if (outcome.ok) {
      showToast(
        isTaking
          ? "Reminders are paused for as long as you like"
          : "You are no longer taking space",
      );
    }
    return outcome;
  };
}
