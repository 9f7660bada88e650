import { sql } from "drizzle-orm";
import { existing } from "@/domain/failures";
import { builtOnce } from "./builtOnce";
import type { Tx } from "./database";
import { deviceState } from "./schema";

export type DeviceState = Omit<typeof deviceState.$inferSelect, "id">;

const selectState = builtOnce((tx) => tx.select().from(deviceState));

export async function readDeviceState(tx: Tx): Promise<DeviceState> {
  return existing(await selectState(tx).get(), "setting");
}

export async function updateDeviceState(tx: Tx, changes: Partial<DeviceState>): Promise<void> {
  await tx.update(deviceState).set(changes);
}

export async function noteChangeSinceBackup(tx: Tx, now: Date): Promise<void> {
  await tx.run(sql`
    update device_state set changed_since_backup_at = ${now.getTime()}
    where changed_since_backup_at is null
  `);
}
