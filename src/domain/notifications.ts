/** iOS holds 64 pending notifications and drops the rest. */
export const MAX_PENDING_NOTIFICATIONS = 60;

export type OccasionScreen =
  "/reports" | `/people/${string}` | `/items/${string}` | `/archives/${string}`;

/** A notification of any kind that should be pending. */
export interface WantedNotification {
  subjectId: string;
  at: Date;
  text: string;
  /** Without one it is a reminder, and its subject is a person. */
  opens?: OccasionScreen;
  /** Its reminder has no record of it yet, so it is scheduled even if the system has its twin. */
  isNew?: boolean;
}

export function notificationIdOf({
  subjectId,
  at,
}: Pick<WantedNotification, "subjectId" | "at">): string {
  return `${subjectId}@${at.getTime()}`;
}

export function reminderText(name: string, showsNames: boolean): string {
  return `It's been a while since you talked with ${showsNames ? name : "someone who matters"}.`;
}

export function soonestNotifications(all: WantedNotification[]): WantedNotification[] {
  const oneOfEach = new Map(all.map((one) => [notificationIdOf(one), one]));
  return [...oneOfEach.values()]
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_PENDING_NOTIFICATIONS);
}
