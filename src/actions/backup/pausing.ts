import type { Pause } from "@/domain/backup/mapRecords";
import type { OnStep } from "@/domain/backup/steps";

/** It waits on a timer: after a mere promise, no frame is drawn and no press on Cancel arrives. */
export function pausing(name: "writing" | "reading", onStep: OnStep | undefined): Pause {
  return async (percent) => {
    onStep?.({ name, percent });
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  };
}
