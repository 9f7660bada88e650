import type { FarewellReason } from "./archives";
import type { FrozenItem, TimeTogether } from "./archiveSnapshots";
import type { ClosingKind } from "./closings";
import { dayFromText } from "./days";
import { counted, dotted, formatDateText, formatSpan } from "./wording";

/** A closing as it is offered. */
export function closingLabel(kind: ClosingKind, reason: FarewellReason): string {
  const done = reason === "died" ? "Done in their memory" : "Done";
  return { said: "Said in my letter", done, "let-go": "Let it go" }[kind];
}

/** "Said in my letter · April 11, 2027". It is empty for an item that is still open. */
export function endingOf(item: FrozenItem, reason: FarewellReason): string {
  const { doneOn, outcome, letGo, closing } = item;
  if (doneOn !== null) return dotted(formatDateText(doneOn), outcome);
  if (letGo) return dotted("Let go", formatDateText(letGo.on), letGo.why);
  if (!closing) return "";
  const label = closing.kind === "let-go" ? "Let go" : closingLabel(closing.kind, reason);
  return dotted(label, formatDateText(closing.on));
}

/** "13 contacts over 3 months in this journal" */
export function timeTogetherLine({ firstOn, lastOn, kinds }: TimeTogether): string {
  const total = kinds.reduce((sum, { count }) => sum + count, 0);
  const days = dayFromText(lastOn) - dayFromText(firstOn) + 1;
  const span = days > 1 ? ` over ${formatSpan(days)}` : "";
  return `${counted(total, "contact")}${span} in this journal`;
}
