import { z } from "zod";
import {
  type ListLine,
  withoutEmphasis,
  withoutMarks,
  withoutUnspacedBullets,
  withPlainLinks,
} from "./listMarks";
import { withoutNumbering } from "./listNumbers";
import { countCharacters, tidyLine, tidyText } from "./text";
import { countItems, ITEM_TEXT_LIMIT, type Tracker, TRACKER_ITEMS_LIMIT } from "./trackers";
import { counted, formatNumber } from "./wording";

// More than this cannot fit, so it is refused without being read.
const LONGEST_LIST = TRACKER_ITEMS_LIMIT * ITEM_TEXT_LIMIT;
const SAYS_SOMETHING = /[\p{L}\p{N}\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}]/u;

function readLines(typed: string): ListLine[] {
  const lines = tidyText(typed)
    .split("\n")
    .map((text) => withoutMarks({ text, isDone: false }));
  // Marks are taken off twice, because a box can also follow a number: "1. [x] Call".
  return withoutNumbering(withoutUnspacedBullets(lines))
    .map(withoutMarks)
    .map(({ text, isDone }) => ({
      text: tidyLine(withoutEmphasis(withPlainLinks(text.trim()))),
      isDone,
    }))
    .filter(({ text }) => saysSomething(text));
}

/** Turns typed or pasted text into one item for each line. */
export const itemLinesSchema: z.ZodType<ListLine[], string> = z
  .string()
  .max(LONGEST_LIST, "That is too much to add at once. Paste a shorter list.")
  .transform(readLines)
  .superRefine((lines, context) => {
    if (lines.length === 0) context.addIssue("Write something to add.");
    const tooLong = lines.find(({ text }) => countCharacters(text) > ITEM_TEXT_LIMIT)?.text;
    if (tooLong === undefined) return;
    const start = Array.from(tooLong).slice(0, 24).join("");
    const excess = counted(countCharacters(tooLong) - ITEM_TEXT_LIMIT, "character");
    context.addIssue(
      `“${start}…” is ${excess} over the limit of ${ITEM_TEXT_LIMIT}. Shorten or split it.`,
    );
  });

/** False for an opening bracket or a dash, which are on their way to being an item. */
export function saysSomething(text: string): boolean {
  return SAYS_SOMETHING.test(text);
}

/** Says why, if this many more items do not fit into a tracker. */
export function findLackOfRoom(tracker: Tracker, added: number): string | undefined {
  const room = TRACKER_ITEMS_LIMIT - countItems(tracker);
  if (added <= room) return undefined;
  const limit = `A tracker holds ${counted(TRACKER_ITEMS_LIMIT, "item")}`;
  if (room <= 0) return `${limit}, and “${tracker.title}” is full. Delete some to add more.`;
  return `${limit}. There is room for ${formatNumber(room)} more, and this list has ${formatNumber(added)}.`;
}
