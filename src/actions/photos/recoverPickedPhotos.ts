import { readDeviceState } from "@/db/deviceState";
import type { Services } from "@/services/services";
import { addPhotos } from "./addPhotos";

/** Adds the photos that the user was picking when Android killed the app. */
export async function recoverPickedPhotos(services: Services): Promise<void> {
  const picked = await services.photoLibrary.recoverSelection();
  if (picked.length === 0) return;
  const { pickingFor } = await services.db.read(readDeviceState);
  if (pickingFor) await addPhotos(services, pickingFor, picked);
}
