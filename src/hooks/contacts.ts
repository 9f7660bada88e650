import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { deleteContact } from "@/actions/contacts/deleteContact";
import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { findContact, listContactPage, TIMELINE_PAGE_SIZE } from "@/db/contacts";
import type { Contact } from "@/domain/contacts";
import { useServices } from "@/state/ServicesProvider";
import { type Bound, useAction } from "./useAction";
import { type JournalQuery, useJournalQuery, useScreenScope } from "./useJournalQuery";

export function useTimeline(personId: string): UseInfiniteQueryResult<Contact[]> {
  const { db } = useServices();
  return useInfiniteQuery({
    ...useScreenScope(["timeline", personId]),
    queryFn: ({ pageParam }) => db.read((tx) => listContactPage(tx, personId, pageParam)),
    initialPageParam: null as Contact | null,
    getNextPageParam: (page) => page[TIMELINE_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
  });
}

export function useContact(id: string): JournalQuery<Contact> {
  return useJournalQuery(["contact", id], (tx) => findContact(tx, id));
}

export const useLogContact = (): Bound<typeof logContact> => useAction(logContact);
export const useEditContact = (): Bound<typeof editContact> => useAction(editContact);
export const useDeleteContact = (): Bound<typeof deleteContact> => useAction(deleteContact);
