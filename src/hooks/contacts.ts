import { listContactPage, readRecentContacts } from "@/db/contacts";
import { findCompany, findContactToEdit } from "@/db/gatherings";
import type { RecentContacts, TimelineContact } from "@/domain/contacts";
import { dayOf } from "@/domain/days";
import type { ContactToEdit, PersonAndCompany } from "@/domain/gatherings";
import { type JournalPages, useJournalPages } from "./useJournalPages";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useRecentContacts(personId: string): JournalQuery<RecentContacts> {
  return useJournalQuery(["recent contacts", personId], (tx, now) =>
    readRecentContacts(tx, personId, dayOf(now)),
  );
}

export function useTimeline(personId: string): JournalPages<TimelineContact> {
  return useJournalPages(["timeline", personId], (tx, page) => listContactPage(tx, personId, page));
}

export function useCompany(personId: string): JournalQuery<PersonAndCompany> {
  return useJournalQuery(["company", personId], (tx) => findCompany(tx, personId));
}

export function useContactToEdit(id: string): JournalQuery<ContactToEdit> {
  return useJournalQuery(["contact", id], (tx) => findContactToEdit(tx, id));
}
