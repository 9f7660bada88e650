import { z } from "zod";
import { type DateText, dateTextSchema, type Day, dayFromText } from "./days";
import type { TrackerKind } from "./trackers";

export const CLOSING_KINDS = ["said", "done", "let-go"] as const;
export type ClosingKind = (typeof CLOSING_KINDS)[number];

/** How an item that was still open at the farewell came to rest. */
export interface Closing {
  kind: ClosingKind;
  on: DateText;
}

/** Those that an open item offers at once, the likeliest first. Its own page has all three. */
export function likelyClosings(
  kind: TrackerKind,
  hasLetter: boolean,
): [ClosingKind, ...ClosingKind[]] {
  if (kind === "experiences") return ["done", "let-go"];
  return hasLetter ? ["said", "let-go"] : ["let-go"];
}

/** A saved day stays valid when the clock has been set back behind it. */
export function closingSchema(today: Day, saved?: Closing): z.ZodType<Closing, Closing> {
  return z.object({
    kind: z.enum(CLOSING_KINDS),
    on: dateTextSchema.refine(
      (on) => dayFromText(on) <= today || on === saved?.on,
      "Choose today or an earlier day.",
    ),
  });
}
