const LETTER = /[\p{L}\p{N}]/u;
// Hermes has no `Intl.Segmenter`. A flag is two regional indicators; any other emoji runs on through
// its variation selector, skin tone, tags and joiners.
const LEADING_FLAG = /^[\u{1F1E6}-\u{1F1FF}]{2}/u;
const SYMBOL = /.(?:\uFE0F|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*/u;
// Arabic, Syriac, N'Ko and Mongolian, where two letters side by side would read as a word.
const JOINING_LETTER = /[\u0620-\u07FF\u0860-\u08C9\u1820-\u18AA]/;
const NON_JOINER = "\u200C";
// Such as the mark that tells namesakes apart.
const CLOSING_REMARK = / \([^(]*\)$/;

/** The first letters of the first and last word; or a leading flag, or the symbol that is a name. */
export function initialsOf(name: string): string {
  const flag = name.match(LEADING_FLAG);
  if (flag) return flag[0];
  const words = name.replace(CLOSING_REMARK, "").split(" ");
  const [first, ...others] = words.flatMap((word) => word.match(LETTER) ?? []);
  if (first === undefined) return name.match(SYMBOL)?.[0] ?? "";
  const between = JOINING_LETTER.test(first) ? NON_JOINER : "";
  return [first, ...others.slice(-1)].join(between).toUpperCase();
}
