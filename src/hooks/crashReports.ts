import { useEffect } from "react";
import { reportRenderError } from "@/actions/settings/reportRenderError";
import { crashReportOf } from "@/domain/crashReports";
import { useServices } from "@/state/ServicesProvider";
import { useAction } from "./useAction";

export function useUncaughtErrorReports(hasOptedIn: boolean): void {
  const { device, crashQueue } = useServices();
  useEffect(() => {
    if (hasOptedIn)
      return device.onUncaughtError((error) => crashQueue.enqueue(crashReportOf(error)));
  }, [hasOptedIn, device, crashQueue]);
}

/** An error while rendering never reaches the global handler. */
export function useRenderErrorReport(error: Error): void {
  const report = useAction(reportRenderError);
  useEffect(() => void report(error), [report, error]);
}
