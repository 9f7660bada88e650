import { notificationIdOf, type WantedNotification } from "@/domain/notifications";
import type { Services } from "@/services/services";

interface Options {
  renewAll: boolean;
  /** Which of these notifications stay, though they are no longer wanted. */
  findSpared: (ids: string[]) => Promise<string[]>;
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
  const pendingTexts = new Map((await system.listPending()).map(({ id, text }) => [id, text]));
  const wantedIds = new Set(wanted.map(notificationIdOf));
  const unwanted = [...pendingTexts.keys(), ...(await system.listDeliveredIds())].filter(
    (id) => !wantedIds.has(id),
  );
  const spared = unwanted.length > 0 ? await findSpared(unwanted) : [];
  const lost = unwanted.filter((id) => !spared.includes(id));
  await Promise.all(lost.map((id) => system.cancel(id).catch(errors.report)));

  const scheduled: WantedNotification[] = [];
  for (const one of wanted) {
    if (!renewAll && pendingTexts.get(notificationIdOf(one)) === one.text) continue;
    const id = await system
      .schedule(one.subjectId, one.at, one.text, one.opens)
      .catch(errors.report);
    if (id) scheduled.push(one);
    else lost.push(notificationIdOf(one));
  }
  return { scheduled, lost };
}
