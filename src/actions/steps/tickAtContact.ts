import { findContact } from "@/db/contacts";
import type { Tx } from "@/db/database";
import { listOpenItemsFor, updateItems, updateTickedIn } from "@/db/trackerItems";
import type { Contact } from "@/domain/contacts";
import type { Placed } from "@/domain/days";
import type { Completion, Standing } from "@/domain/trackers";
import { settleTrackersOf } from "./settleCompletion";

/** Marks some of a person's open items as done at the time of a contact. */
export async function tickAtContact(
  tx: Tx,
  { id: contactId, personId, at, day }: Pick<Contact, "id" | "personId" | "at" | "day">,
  itemIds: string[],
): Promise<Completion[]> {
  if (itemIds.length === 0) return [];
  const openIds = (await listOpenItemsFor(tx, personId)).map(({ id }) => id);
  const ids = openIds.filter((id) => itemIds.includes(id));
  return settleTrackersOf(tx, await updateItems(tx, ids, { doneAt: at, doneOn: day, contactId }));
}

/** Takes the items that were ticked in these contacts along to the contacts' new day. */
export async function moveTicksWithContacts(
  tx: Tx,
  contactIds: readonly string[],
  { at, day }: Placed,
): Promise<void> {
  await settleTrackersOf(tx, await updateTickedIn(tx, contactIds, { doneAt: at, doneOn: day }));
}

/** An earlier standing, fit to be put back: its contact may since have been moved or deleted. */
export async function refreshStanding(tx: Tx, earlier: Standing): Promise<Standing> {
  const contact = earlier.contactId === null ? undefined : await findContact(tx, earlier.contactId);
  return {
    doneAt: contact?.at ?? earlier.doneAt,
    doneOn: contact?.day ?? earlier.doneOn,
    contactId: contact?.id ?? null,
    letGoOn: earlier.letGoOn,
  };
}
