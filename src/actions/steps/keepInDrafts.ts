import { findDraftWorthKeeping } from "@/db/archiveDrafts";
import type { Change } from "./change";
import { copyPerson } from "./copyIntoArchive";
import { settleDrafts } from "./settleDrafts";

/** Comes before a person is deleted. Their draft takes all that finishing it would have. */
export async function keepInDrafts(change: Change, personId: string): Promise<void> {
  await settleDrafts(change, { personId });
  const draft = await findDraftWorthKeeping(change.tx, personId);
  if (draft) await copyPerson(change, draft, personId);
}
