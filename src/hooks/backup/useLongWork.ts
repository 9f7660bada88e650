import { useEffect, useRef, useState } from "react";
import { Cancelled, type OnStep, type Step } from "@/domain/backup/steps";
import { hideToast } from "@/state/toast";
import { useStayAwake } from "../useStayAwake";

export interface LongWork {
  /** Null while nothing is running. */
  step: Step | null;
  run: <Result>(work: (onStep: OnStep) => Promise<Result>) => Promise<Result>;
  /** Stops the work at its next step. So does leaving the screen. */
  cancel: () => void;
}

export function useLongWork(): LongWork {
  const [step, setStep] = useState<Step | null>(null);
  const isCancelled = useRef(false);
  useStayAwake(step !== null);
  useEffect(() => cancel, []);

  function cancel(): void {
    isCancelled.current = true;
  }

  function onStep(next: Step): void {
    if (isCancelled.current) throw new Cancelled();
    setStep(next);
  }

  function run<Result>(work: (onStep: OnStep) => Promise<Result>): Promise<Result> {
    isCancelled.current = false;
    hideToast();
    setStep({ name: "starting" });
    return work(onStep).finally(() => setStep(null));
  }

  return { step, run, cancel };
}
