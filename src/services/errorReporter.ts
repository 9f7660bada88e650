import { crashReportOf } from "@/domain/crashReports";
import { Refusal } from "@/domain/failures";
import type { CrashQueue } from "./crashQueue";

/** The one place that receives every error. */
export interface ErrorReporter {
  /** A refusal is no fault, so only its cause is passed on, if it has one. */
  report: (error: unknown) => void;
  allowCrashReports: (hasOptedIn: boolean) => void;
  /** Returns how to stop. */
  onError: (listener: (error: unknown) => void) => () => void;
}

export function createErrorReporter(crashQueue: CrashQueue): ErrorReporter {
  const listeners = new Set<(error: unknown) => void>();
  let queuesReports = false;

  function tellListeners(error: unknown): void {
    for (const listener of listeners) listener(error);
  }

  function report(error: unknown): void {
    if (error instanceof Refusal) return error.cause ? report(error.cause) : undefined;
    tellListeners(error);
    try {
      if (queuesReports) crashQueue.enqueue(crashReportOf(error));
    } catch (unqueued) {
      // A full phone has no room for the report either.
      tellListeners(unqueued);
    }
  }

  return {
    report,
    allowCrashReports: (hasOptedIn) => (queuesReports = hasOptedIn),
    onError(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
