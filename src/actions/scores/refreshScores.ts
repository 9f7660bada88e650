import { countsDifferentlyOn } from "@/db/clockDrift";
import { readDeviceState, updateDeviceState } from "@/db/deviceState";
import { deleteWeeksOutsideHistory } from "@/db/scores";
import { dayFromText, dayToText, mondayOf } from "@/domain/days";
import { historyStart } from "@/domain/history";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";
import { followContactChange } from "../steps/followContactChange";
import { rescore } from "../steps/rescore";

/** Brings everyone's score and weekly history up to today. */
export function refreshScores(services: Services): Promise<void> {
  return commitQuietly(services, async (change) => {
    const { tx, today } = change;
    const { scoredOn } = await readDeviceState(tx);
    const since = scoredOn === null ? null : dayFromText(scoredOn);
    const canResume = since !== null && since <= today && !(await countsDifferentlyOn(tx, today));

    if (!canResume || mondayOf(since) !== mondayOf(today))
      await deleteWeeksOutsideHistory(tx, today);
    if (canResume) await rescore(change, since);
    else await followContactChange(change, historyStart(today));
    await updateDeviceState(tx, { scoredOn: dayToText(today) });
  });
}
