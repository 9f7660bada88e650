import { updateSettings } from "@/db/settings";
import { GENERAL_FAILURES, Refusal } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";

export type Entry = "granted" | "refused" | "no-passcode" | "lock-removed";

/** Has the phone check who is holding it. It needs no journal, so recovery can ask too. */
export async function checkOwner({ authenticator }: Services): Promise<Entry> {
  try {
    if (!(await authenticator.isAvailable())) return "no-passcode";
    return (await authenticator.authenticate("Unlock Stillnear")) ? "granted" : "refused";
  } catch (cause) {
    throw new Refusal(GENERAL_FAILURES.prompt, { cause });
  }
}

/** Asks to open the lock. On a phone that has lost its screen lock it never could, so it goes. */
export async function requestEntry(services: Services): Promise<Entry> {
  const entry = await checkOwner(services);
  if (entry !== "no-passcode") return entry;
  await commitQuietly(services, ({ tx }) => updateSettings(tx, { lockEnabled: false }));
  return "lock-removed";
}
