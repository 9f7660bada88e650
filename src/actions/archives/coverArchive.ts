import { updateArchive } from "@/db/archives";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { noteChoice } from "../steps/settleDrafts";

export function coverArchive(
  services: Services,
  archiveId: string,
  isCovered: boolean,
): Promise<void> {
  return commit(services, async (change) => {
    await noteChoice(change, archiveId, ["covered"], isCovered);
    await updateArchive(change.tx, archiveId, { isCovered });
  });
}
