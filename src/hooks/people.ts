import { addPerson } from "@/actions/people/addPerson";
import { changeStage } from "@/actions/people/changeStage";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { findProfile, listPeople } from "@/db/people";
import type { ListedPerson, PersonProfile } from "@/domain/peopleList";
import { type Bound, useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function usePeople(): JournalQuery<ListedPerson[]> {
  return useJournalQuery(["people"], listPeople);
}

export function usePerson(id: string): JournalQuery<PersonProfile> {
  return useJournalQuery(["person", id], (tx) => findProfile(tx, id));
}

export const useAddPerson = (): Bound<typeof addPerson> => useAction(addPerson);
export const useEditPerson = (): Bound<typeof editPerson> => useAction(editPerson);
export const useChangeStage = (): Bound<typeof changeStage> => useAction(changeStage);
export const useDeletePerson = (): Bound<typeof deletePerson> => useAction(deletePerson);
