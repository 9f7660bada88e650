import { existing } from "@/domain/failures";
import type { Settings } from "@/domain/settings";
import type { Tx } from "./database";
import { settings } from "./schema";

export async function readSettings(tx: Tx): Promise<Settings> {
  return existing(await tx.select().from(settings).get(), "setting");
}
