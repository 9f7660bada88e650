export interface ListLine {
  text: string;
  isDone: boolean;
}

// Word's bullets are letters of the Symbol and Wingdings fonts. They reach the clipboard either as
// private characters from U+F000 on, or as those letters followed by a tab.
const TICKS = [
  /^[☑☒✓✔✅🗹🗸\uF0FC\uF0FE]/u,
  /^(?:\[[xXvV✓✔]\](?!\()|\([xX✓]\)(?=\s))/,
  /^[üþ](?=\t)/,
  // Slack copies an emoji as its name.
  /^:(?:white_check_mark|heavy_check_mark|ballot_box_with_check):/,
];

const BULLETS = [
  /^[•‣◦⁃∙·・⦁▪▫●○◯■□◼◻◾◽◆◇♦❖❏❑☐▢★☆✦✗✘▶►▸➢➤➔➡→⇒①-⑳❶-❿\uF020-\uF0FF]/,
  /^[⬛⬜⚫⚪🔲🔳🔘🔹🔸🔷🔶👉]\p{Emoji_Modifier}?/u,
  /^(?:\[[ \-/]?\]|[-*](?=\[.?\]))/,
  // These mark a list only before a space: "-5 degrees" and "#1 fan" are text.
  /^(?:[-*+‐‑–—−]|[-=]{0,2}>+|#{1,6}|\( ?\))(?=\s|$)/,
  /^[oqv§Ø¨](?=\t| {2}|\u00A0{2})/,
];

// What a chat app puts before each message when several are copied.
const STAMPS = [
  // WhatsApp: "[08/01/2027, 10:15] Maya: "
  /^\[(?=[^\]]{0,20}\d:\d\d)[\d\s.,:/apm-]{8,30}\] [^:]{1,40}:(?=\s)/i,
  // WhatsApp's export on Android: "08/01/2027, 10:15 - Maya: "
  /^(?:\d{1,4}[./-]){2}\d{1,4},? \d\d?:\d\d(?:\s[ap]m)? - [^:]{1,40}:(?=\s)/i,
  // Telegram, on a line of its own: "Maya, [08.01.27 10:15]"
  /^[^[]{1,70}, \[[^\]]{0,14}(?:\d{4}|\d[./-]\d\d?[./-]\d\d)[^\]]{0,8} \d\d?:\d\d[^\]]{0,9}\]:?$/,
];

const MARKS = [...TICKS, ...BULLETS, ...STAMPS];

// Chat apps pad their marks with word joiners and direction marks, a notes app leaves U+FFFC where
// it drew a box, and an emoji may end in a selector.
const PADDING = /^(?:[\s\u200B-\u200F\u2060\uFFFC]|\uFE0E|\uFE0F)+|\u2060/g;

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

const UNSPACED_BULLET = /^(?:[-–]|\*(?!.*\*))(?=\p{L})/u;

/** "-Call" has a bullet only in a list, where another line starts that way too. */
export function withoutUnspacedBullets(lines: ListLine[]): ListLine[] {
  if (lines.filter(({ text }) => UNSPACED_BULLET.test(text)).length < 2) return lines;
  return lines.map((line) => ({ ...line, text: line.text.replace(UNSPACED_BULLET, "") }));
}

const EMPHASISED_LINE = /^(\*{1,3}|_{1,2}|~{1,2})([^*_~]+)\1$/;
const BOLD_WORDS = /(^|\s)\*\*([^\s*][^*]*)\*\*/g;

/** Markdown and chat apps wrap words in these to make them bold, italic or struck out. */
export function withoutEmphasis(text: string): string {
  return text.replace(EMPHASISED_LINE, "$2").replace(BOLD_WORDS, "$1$2");
}

const MARKDOWN_LINK = /\[([^[\]]+)\](?=\(https?:)/g;

/** "[Tickets](https://…)" becomes "Tickets (https://…)". */
export function withPlainLinks(text: string): string {
  return text.replace(MARKDOWN_LINK, "$1 ");
}
