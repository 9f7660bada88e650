import { existing } from "@/domain/failures";
import type { Settings } from "@/domain/settings";
import { builtOnce } from "./builtOnce";
import type { Tx } from "./database";
import { settings } from "./schema";

const selectSettings = builtOnce((tx) => tx.select().from(settings));

export async function readSettings(tx: Tx): Promise<Settings> {
  return existing(await selectSettings(tx).get(), "setting");
}

export async function updateSettings(tx: Tx, changes: Partial<Settings>): Promise<void> {
  await tx.update(settings).set(changes);
}

/**
 * Restores the defaults. The lock stays as it is, since turning it off needs authentication, and
 * so does its default of naming nobody.
 */
export async function resetSettings(tx: Tx): Promise<void> {
  const { lockEnabled } = await readSettings(tx);
  await tx.delete(settings);
  await tx.insert(settings).values({ id: 1, lockEnabled, namesInNotifications: !lockEnabled });
}
