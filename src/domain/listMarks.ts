export interface ListLine {
  text: string;
  isDone: boolean;
}

// Word's bullets are letters of the Symbol and Wingdings fonts. They reach the clipboard either as
// private characters from U+F000 on, or as those letters followed by a tab.
const TICKS = [
  /^[☑☒✓✔✅🗹🗸\uF0FC\uF0FE]/u,
  /^\[[xXvV✓✔]\](?=\s|$)/,
  /^[üþ](?=\t)/,
  // Slack copies an emoji as its name.
  /^:(?:white_check_mark|heavy_check_mark|ballot_box_with_check):/,
];

const BULLETS = [
  /^[•‣◦⁃∙·・▪▫●○◯■□◼◻◾◽⬛⬜⚫⚪🔲🔳🔘🔹🔸◆◇❖❏❑☐▢▶►▸➢➤➔➡→👉\uF020-\uF0FF]/u,
  // These mark a list only before a space: "-5 degrees" and "#1 fan" are text.
  /^(?:[-*+–—−]|>+|#{1,6}|\[[ \-/]?\])(?=\s|$)/,
  /^[oqv§Ø¨](?=\t| {2}|\u00A0{2})/,
  // WhatsApp, when several messages are copied: "[08/01/2027, 10:15] Maya: ".
  /^\[(?=[^\]]{0,20}\d:\d\d)[\d\s.,:/apm-]{8,30}\] [^:]{1,40}:(?=\s)/i,
];

const MARKS = [...TICKS, ...BULLETS];

// Chat apps pad their marks with word joiners and direction marks. An emoji may end in a selector.
const PADDING = /^(?:[\s\u200B-\u200F\u2060]|\uFE0E|\uFE0F)+|\u2060/g;

// A message's stamp, a quotation, a bullet and a box.
const MOST_MARKS = 4;

/** Takes the bullets and boxes off the start of a line. It is done if one of them was a tick. */
export function withoutMarks(line: ListLine): ListLine {
  let text = line.text.replace(PADDING, "");
  let { isDone } = line;
  for (let count = 0; count < MOST_MARKS; count += 1) {
    const mark = MARKS.find((pattern) => pattern.test(text));
    if (!mark) break;
    isDone ||= TICKS.includes(mark);
    text = text.replace(mark, "").replace(PADDING, "");
  }
  return { text, isDone };
}

const EMPHASISED = /^(\*{1,3}|_{1,2}|~{1,2})([^*_~]+)\1$/;

/** Markdown and chat apps wrap a whole line in these to make it bold, italic or struck out. */
export function withoutEmphasis(text: string): string {
  return text.replace(EMPHASISED, "$2");
}
