import { updateSettings } from "@/db/settings";
import { Refusal } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { setNamesShown } from "../steps/setNamesShown";

export async function setLock(services: Services, lockEnabled: boolean): Promise<void> {
  if (lockEnabled && !(await services.authenticator.isAvailable())) {
    throw new Refusal("App lock stays off: set a passcode for this phone first.");
  }
  if (!(await services.authenticator.authenticate(`Turn app lock ${lockEnabled ? "on" : "off"}`))) {
    throw new Refusal(
      `App lock stays ${lockEnabled ? "off" : "on"}: your phone did not confirm that it is you.`,
    );
  }
  await commit(services, async ({ tx }) => {
    await updateSettings(tx, { lockEnabled });
    if (lockEnabled) await setNamesShown(tx, false);
  });
}
