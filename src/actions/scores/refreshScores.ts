import { readDeviceState, updateDeviceState } from "@/db/deviceState";
import { deleteWeeksOutsideHistory } from "@/db/scores";
import { dayFromText, dayOf, dayToText, mondayOf } from "@/domain/days";
import { historyStart } from "@/domain/history";
import type { Services } from "@/services/services";
import { replanReminders } from "../reminders/replanReminders";
import { rescore } from "./rescore";

/** Brings everyone's score and weekly history up to today. */
export async function refreshScores(services: Services): Promise<void> {
  const today = dayOf(services.clock.now());
  await services.db.write(async (tx) => {
    const { scoredOn } = await readDeviceState(tx);
    const canResume = scoredOn !== null && dayFromText(scoredOn) <= today;
    const since = canResume ? dayFromText(scoredOn) : historyStart(today);

    if (mondayOf(since) !== mondayOf(today)) await deleteWeeksOutsideHistory(tx, today);
    await rescore(tx, since, today);
    // A clock that was ahead may have marked reminders as fired that are still to come.
    if (!canResume) await replanReminders(services, tx);
    await updateDeviceState(tx, { scoredOn: dayToText(today) });
  });
}
