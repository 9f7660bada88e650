import type { Services } from "@/services/services";
import { commit } from "../commit";
import { settleDrafts } from "../steps/settleDrafts";

/** Ends a spell of writing. An untouched draft goes, and so does all text that was typed over. */
export function closeWriter(services: Services, archiveId: string): Promise<void> {
  return commit(services, (change) => settleDrafts(change, { id: archiveId }));
}
