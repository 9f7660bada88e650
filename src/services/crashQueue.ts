import type { CrashReport } from "@/domain/crashReports";

export interface CrashQueue {
  /** Stores the report before it returns, since the app may be about to end. */
  enqueue: (report: CrashReport) => void;
  /** Sends the reports, if there is anywhere to send them. What is not accepted stays queued. */
  flush: () => Promise<void>;
  clear: () => Promise<void>;
}
