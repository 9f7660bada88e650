import { findContact, listContactPage } from "@/db/contacts";
import type { Contact } from "@/domain/contacts";
import { type JournalPages, useJournalPages } from "./useJournalPages";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useTimeline(personId: string): JournalPages<Contact> {
  return useJournalPages(["timeline", personId], (tx, page) => listContactPage(tx, personId, page));
}

export function useContact(id: string): JournalQuery<Contact> {
  return useJournalQuery(["contact", id], (tx) => findContact(tx, id));
}
