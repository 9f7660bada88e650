import { notificationIdOf, type WantedNotification } from "@/domain/notifications";
import type { HeldNotification } from "@/services/reminderScheduler";
import type { Services } from "@/services/services";

interface Options {
  renewAll: boolean;
  /** The ids of those that stay, though their time has passed. */
  findSpared: (unwanted: HeldNotification[]) => Promise<string[]>;
}

interface Match {
  scheduled: WantedNotification[];
  /** The ids of those that were cancelled, or could not be scheduled. */
  lost: string[];
}

/** Makes the system hold the wanted notifications and no others. What fails waits for the next run. */
export async function matchSystem(
  { reminders: system, errors }: Services,
  wanted: WantedNotification[],
  { renewAll, findSpared }: Options,
): Promise<Match> {
  const pending = await system.listPending();
  const pendingTexts = new Map(pending.map(({ id, text }) => [id, text]));
  const wantedIds = new Set(wanted.map(notificationIdOf));
  const unwanted = [...pending, ...(await system.listDelivered())].filter(
    ({ id }) => !wantedIds.has(id),
  );
  const spared = unwanted.length > 0 ? await findSpared(unwanted) : [];
  const lost = unwanted.map(({ id }) => id).filter((id) => !spared.includes(id));
  await Promise.all(lost.map((id) => system.cancel(id).catch(errors.report)));

  const scheduled: WantedNotification[] = [];
  for (const one of wanted) {
    const isPending = pendingTexts.get(notificationIdOf(one)) === one.text;
    if (isPending && !one.isNew && !renewAll) continue;
    const id = await system
      .schedule(one.subjectId, one.at, one.text, one.opens)
      .catch(errors.report);
    if (id) scheduled.push(one);
    else lost.push(notificationIdOf(one));
  }
  return { scheduled, lost };
}
