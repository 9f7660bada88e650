import { z } from "zod";
import { countCharacters, tidyLine, tidyText } from "./text";
import { ITEM_TEXT_LIMIT } from "./trackers";
import { counted } from "./wording";

// A dash, star or number marks a list only before a space: "-5 degrees" and "3.5 km" are text.
const SYMBOL_BULLET = /^[•‣◦⁃∙·▪●○■□☐☑☒✓✔\uF0B7]\uFE0F?\s*/;
const TYPED_BULLET = /^(?:[-*+–—]|\(?\d{1,3}[.)])(?:\s+|$)/;
const TICK_BOX = /^\[[ xX]?\](?:\s+|$)/;

// Chat apps pad their bullets with word joiners and direction marks.
const PADDING = /\u2060|^[\s\u200B-\u200F]+/g;

function withoutBullet(line: string): string {
  const text = tidyLine(line.replace(PADDING, ""));
  return tidyLine(text.replace(SYMBOL_BULLET, "").replace(TYPED_BULLET, "").replace(TICK_BOX, ""));
}

/** Turns typed or pasted text into one item for each line. */
export const itemLinesSchema: z.ZodType<string[], string> = z
  .string()
  .transform((typed) => tidyText(typed).split("\n").map(withoutBullet).filter(Boolean))
  .superRefine((lines, context) => {
    if (lines.length === 0) context.addIssue("Write something to add.");
    const tooLong = lines.find((line) => countCharacters(line) > ITEM_TEXT_LIMIT);
    if (tooLong === undefined) return;
    const start = Array.from(tooLong).slice(0, 24).join("");
    const excess = counted(countCharacters(tooLong) - ITEM_TEXT_LIMIT, "character");
    context.addIssue(
      `“${start}…” is ${excess} over the limit of ${ITEM_TEXT_LIMIT}. Shorten or split it.`,
    );
  });
