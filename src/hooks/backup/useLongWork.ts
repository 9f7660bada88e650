import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { Cancelled, type OnStep, type Step } from "@/domain/backup/steps";
import { explainFailure } from "@/domain/failures";
import { hideToast, showToast } from "@/state/toast";
import { useStayAwake } from "../useStayAwake";

type Work = (onStep: OnStep) => Promise<void>;

export interface LongWork {
  /** Null while nothing is running. */
  step: Step | null;
  /** Why the last run failed. It is no toast, because the user may have put the phone down. */
  failure: string | null;
  start: (work: Work) => void;
  /** Stops the work at its next step. So does leaving the screen. */
  cancel: () => void;
}

export function useLongWork(): LongWork {
  const queryClient = useQueryClient();
  const [step, setStep] = useState<Step | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const isCancelled = useRef(false);
  useStayAwake(step !== null);
  useEffect(() => cancel, []);

  const { mutate } = useMutation({
    mutationFn: (work: Work) => work(onStep),
    onError(error) {
      if (error instanceof Cancelled) showToast(error.message);
      else setFailure(explainFailure(error));
    },
    onSettled() {
      setStep(null);
      void queryClient.invalidateQueries();
    },
  });

  function cancel(): void {
    isCancelled.current = true;
  }

  function onStep(next: Step): void {
    if (isCancelled.current) throw new Cancelled();
    setStep(next);
  }

  function start(work: Work): void {
    isCancelled.current = false;
    hideToast();
    setFailure(null);
    setStep({ name: "starting" });
    mutate(work);
  }

  return { step, failure, start, cancel };
}
