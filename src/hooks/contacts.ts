import { deleteContact } from "@/actions/contacts/deleteContact";
import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { findContact, listContactPage } from "@/db/contacts";
import type { Contact } from "@/domain/contacts";
import { type Bound, useAction } from "./useAction";
import { type JournalPages, useJournalPages } from "./useJournalPages";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useTimeline(personId: string): JournalPages<Contact> {
  return useJournalPages(["timeline", personId], (tx, page) => listContactPage(tx, personId, page));
}

export function useContact(id: string): JournalQuery<Contact> {
  return useJournalQuery(["contact", id], (tx) => findContact(tx, id));
}

export const useLogContact = (): Bound<typeof logContact> => useAction(logContact);
export const useEditContact = (): Bound<typeof editContact> => useAction(editContact);
export const useDeleteContact = (): Bound<typeof deleteContact> => useAction(deleteContact);
