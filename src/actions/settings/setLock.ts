import { updateSettings } from "@/db/settings";
import { Refusal } from "@/domain/failures";
import type { Services } from "@/services/services";

export async function setLock(
  { db, authenticator }: Services,
  lockEnabled: boolean,
): Promise<void> {
  if (lockEnabled && !(await authenticator.isAvailable())) {
    throw new Refusal("App lock stays off: set a passcode for this phone first.");
  }
  if (!(await authenticator.authenticate(`Turn app lock ${lockEnabled ? "on" : "off"}`))) {
    throw new Refusal(
      `App lock stays ${lockEnabled ? "off" : "on"}: your phone did not confirm that it is you.`,
    );
  }
  await db.write((tx) => updateSettings(tx, { lockEnabled }));
}
