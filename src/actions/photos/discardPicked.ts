import type { PickedPhoto } from "@/domain/photos";
import type { Services } from "@/services/services";
import { retriedLater } from "../retriedLater";

/** The picker's copies are the originals, location and all, so they go as soon as they can. */
export function discardPicked(services: Services, picked: PickedPhoto[]): Promise<void> {
  return retriedLater(services, services.photoLibrary.discardCopies(picked));
}
