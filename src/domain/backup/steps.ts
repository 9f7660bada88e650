import { Refusal } from "../failures";
import type { Progress } from "../progress";

/** Where long work on a backup stands. Once it is finishing, it can no longer be cancelled. */
export type Step =
  | { name: "key" | "writing" | "reading"; percent: number }
  | { name: "saving" | "copying" | "checking" | "restoring" | "exporting"; progress: Progress }
  | { name: "starting" | "finishing" };

/** Hears of each step before it is taken. Throwing `Cancelled` from it stops the work. */
export type OnStep = (step: Step) => void;

export class Cancelled extends Refusal {
  constructor() {
    super("Cancelled. Your journal is as it was.");
  }
}
