import { findContact, listContactPage, readRecentContacts } from "@/db/contacts";
import type { Contact, RecentContacts, TimelineContact } from "@/domain/contacts";
import { dayOf } from "@/domain/days";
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

export function useContact(id: string): JournalQuery<Contact> {
  return useJournalQuery(["contact", id], (tx) => findContact(tx, id));
}
