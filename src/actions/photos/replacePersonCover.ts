import { updateCover } from "@/db/photos";
import type { PickedPhoto } from "@/domain/photos";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { addPhotos } from "./addPhotos";

/** Gives a person a new cover, or with null none. The old one stays among their photos. */
export async function replacePersonCover(
  services: Services,
  personId: string,
  picked: PickedPhoto | null,
): Promise<void> {
  const owner = { ownerType: "person", ownerId: personId } as const;
  if (picked) await addPhotos(services, owner, [picked], { asCover: true });
  else await commit(services, ({ tx }) => updateCover(tx, owner, null));
}
