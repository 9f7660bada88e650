import { type Day, dayOf, isInLastDays } from "../days";
import type { HiddenAt } from "./bond";

export const HIDDEN_FOR_DAYS = 28;

export function isHidden(kind: string, hidden: HiddenAt, today: Day): boolean {
  const hiddenAt = hidden[kind];
  return hiddenAt !== undefined && isInLastDays(HIDDEN_FOR_DAYS, dayOf(new Date(hiddenAt)), today);
}

export function hidesAnything(hidden: HiddenAt, today: Day): boolean {
  return Object.keys(hidden).some((kind) => isHidden(kind, hidden, today));
}
