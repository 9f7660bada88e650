import { findProfile, listPeople } from "@/db/people";
import type { ListedPerson, PersonProfile } from "@/domain/peopleList";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function usePeople(): JournalQuery<ListedPerson[]> {
  return useJournalQuery(["people"], listPeople);
}

export function usePerson(id: string): JournalQuery<PersonProfile> {
  return useJournalQuery(["person", id], (tx) => findProfile(tx, id));
}
