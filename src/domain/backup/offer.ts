import { type Day, dayOf, isInLastDays } from "../days";

const QUIET_DAYS = 30;
// Today or yesterday, so that midnight does not take the offer from under the user.
const JUST_FINISHED_DAYS = 2;

export interface BackupHistory {
  lastBackupAt: Date | null;
  changedSinceBackupAt: Date | null;
  backupPutOffAt: Date | null;
}

/** Whether to offer a backup: for an archive that was finished then, or else for old changes. */
export function shouldOfferBackup(
  { lastBackupAt, changedSinceBackupAt, backupPutOffAt }: BackupHistory,
  today: Day,
  finishedAt?: Date | null,
): boolean {
  const isWithin = (days: number, instant: Date | null): instant is Date =>
    instant !== null && isInLastDays(days, dayOf(instant), today);

  if (changedSinceBackupAt === null || isWithin(QUIET_DAYS, backupPutOffAt)) return false;
  if (finishedAt === undefined) return !isWithin(QUIET_DAYS, changedSinceBackupAt);
  return (
    isWithin(JUST_FINISHED_DAYS, finishedAt) &&
    (lastBackupAt === null || lastBackupAt <= finishedAt)
  );
}
