import type { CrashReport } from "@/domain/crashReports";
import type { CrashQueue } from "@/services/crashQueue";

export interface MemoryCrashQueue extends CrashQueue {
  reports: CrashReport[];
}

export function createMemoryCrashQueue(): MemoryCrashQueue {
  const reports: CrashReport[] = [];
  return {
    reports,
    enqueue: (report) => reports.push(report),
    flush: async () => {},
    clear: async () => void reports.splice(0),
  };
}
