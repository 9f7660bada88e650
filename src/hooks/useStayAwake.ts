import { useEffect, useId } from "react";
import { useServices } from "@/state/ServicesProvider";

/** Keeps the screen on during long work, because iOS suspends the app once it sleeps. */
export function useStayAwake(isWorking: boolean): void {
  const { device, errors } = useServices();
  const tag = useId();
  useEffect(() => {
    if (!isWorking) return;
    device.keepAwake(tag).catch(errors.report);
    return () => void device.allowSleep(tag).catch(errors.report);
  }, [isWorking, device, errors, tag]);
}
