import type { QuietHours } from "./quietHours";

export const SLIDE_SECONDS = { min: 3, max: 10, default: 5 } as const;

export interface Settings extends QuietHours {
  defaultReminderDays: number;
  lockEnabled: boolean;
  slideSeconds: number;
  crashReports: boolean;
}
