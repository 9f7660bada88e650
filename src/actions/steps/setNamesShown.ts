import type { Tx } from "@/db/database";
import { disownFired } from "@/db/notifications";
import { updateSettings } from "@/db/settings";

/** Turning names off also takes away the reminders that are showing one. */
export async function setNamesShown(tx: Tx, namesInNotifications: boolean): Promise<void> {
  await updateSettings(tx, { namesInNotifications });
  if (!namesInNotifications) await disownFired(tx);
}
