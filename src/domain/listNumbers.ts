import { dayFromParts } from "./days";
import { readWholeNumber } from "./text";
import { formatMonth } from "./wording";

// "1", "a", "(iv", and "2.1" in an outline.
const LABEL = /^\(?((?:\d{1,3}\.){0,4})(\p{Nd}{1,4}|[ivx]{2,6}|[IVX]{2,6}|\p{L})/u;

const AFTER_LABEL = [
  // "1. ", "a) ", "1: " and "1 - "
  /(?:\.\)|[.):]| ?[-–])(?=\s|$)/u,
  // "1.Call", but not "3.5 km" or "A.J."
  /[.)](?=\p{L}(?!\.))/u,
  // Word's tab, Chinese punctuation, and the emoji "1️⃣"
  /(?=\t)|[、．）]|\uFE0F?\u20E3/u,
];

const NUMBERING = new RegExp(
  `${LABEL.source}(?:${AFTER_LABEL.map(({ source }) => source).join("|")})`,
  "u",
);

const MONTHS = Array.from({ length: 12 }, (_, index) =>
  formatMonth(dayFromParts(2000, index + 1, 1)),
);

const ROMAN_ONES = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
const ROMAN = ["", "x", "xx", "xxx"].flatMap((tens) => ROMAN_ONES.map((ones) => tens + ones));

interface Ordinal {
  series: string;
  value: number;
}

/** What the start of a line could count as: "i." is the ninth letter, or the first numeral. */
function readOrdinals(line: string): Ordinal[] {
  const [, outline, label] = NUMBERING.exec(line) ?? [];
  if (label === undefined) return [];
  return [
    { series: `number ${outline}`, value: readWholeNumber(label) },
    { series: "letter", value: /^\p{L}$/u.test(label) ? label.charCodeAt(0) : NaN },
    { series: "numeral", value: ROMAN.indexOf(label.toLowerCase()) },
  ].filter(({ value }) => value >= 0);
}

/** "24. December" and "25. December" count up by one, and are still dates. */
function nameOneMonth(...lines: string[]): boolean {
  const words = lines.map((line) => /^\d\d?\. ?(\p{L}+)/u.exec(line)?.[1]);
  return MONTHS.some((month) => words.every((word) => word === month));
}

/**
 * Takes leading numbers and letters off the lines where they count up by one, and leaves them on
 * all others: "24. December at Grandma's" is a date.
 */
export function withoutNumbering<Line extends { text: string }>(lines: Line[]): Line[] {
  const numbered = new Set<Line>();
  // The lines that no later one follows on from yet. An inner list can repeat an outer one's number.
  const ends = new Map<string, Line[]>();
  for (const line of lines) {
    for (const { series, value } of readOrdinals(line.text)) {
      const previous = ends.get(`${series} ${value - 1}`)?.pop();
      if (previous && !nameOneMonth(previous.text, line.text)) numbered.add(previous).add(line);
      const alike = ends.get(`${series} ${value}`) ?? [];
      alike.push(line);
      ends.set(`${series} ${value}`, alike);
    }
  }
  return lines.map((line) =>
    numbered.has(line) ? { ...line, text: line.text.replace(NUMBERING, "") } : line,
  );
}
