import { useEffect } from "react";
import { useServices } from "@/state/ServicesProvider";

export function useCrashReports(hasOptedIn: boolean): void {
  const { device, errors } = useServices();
  useEffect(() => {
    errors.allowCrashReports(hasOptedIn);
    if (hasOptedIn) return device.onUncaughtError(errors.report);
  }, [hasOptedIn, device, errors]);
}

/** An error while rendering never reaches the global handler. */
export function useRenderErrorReport(error: Error): void {
  const { errors } = useServices();
  useEffect(() => errors.report(error), [errors, error]);
}
