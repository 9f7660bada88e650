import { Refusal } from "@/domain/failures";
import type { PickedFolder } from "@/services/backupFolders";
import type { Services } from "@/services/services";

export function pickFolder({ backupFolders }: Services): Promise<PickedFolder | null> {
  return backupFolders.pick().catch((cause: unknown) => {
    throw new Refusal("That folder could not be opened. Try another.", { cause });
  });
}
