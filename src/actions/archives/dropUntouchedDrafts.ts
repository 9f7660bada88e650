import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";
import { settleDrafts } from "../steps/settleDrafts";

/** For launch: deletes the drafts that were open, and still empty, when the app was closed. */
export function dropUntouchedDrafts(services: Services): Promise<void> {
  return commitQuietly(services, (change) => settleDrafts(change));
}
