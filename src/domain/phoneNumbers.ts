import type { ContactKind } from "./contacts";
import { optionalLine, readWholeNumber } from "./text";

export type ReachKind = Extract<ContactKind, "call" | "message">;

const PHONE_LIMIT = 40;
const FEWEST_DIGITS = 3;
// A number pasted from an address book comes with unseen direction marks, which are `Cf`. A
// Japanese keyboard's hyphen key gives a minus sign or a long-vowel mark.
const ONLY_A_NUMBER = /^[\s(\p{Cf}]*\+?[\p{Nd}\p{Pd}\p{Cf}\u2212\u30FC\s()./]+$/u;
// In "+44 (0)20…" the zero is dialled only in place of the country code.
const ZERO_AFTER_COUNTRY_CODE = /(\d[^\d(]*)\(0\)/;
const schemes: Record<ReachKind, string> = { call: "tel", message: "sms" };

/** It is kept as typed. Letters are refused, since "ext. 12" would be dialled as two more digits. */
export const phoneSchema = optionalLine(PHONE_LIMIT).refine(
  (phone) => phone === "" || isNumber(phone),
  "Enter the number in digits, like +44 20 7946 0123.",
);

/** The address that opens the phone's own app on this number. */
export function reachUrl(kind: ReachKind, phone: string): string {
  const number = narrowed(phone).replace(ZERO_AFTER_COUNTRY_CODE, "$1");
  return `${schemes[kind]}:${number.includes("+") ? "+" : ""}${digitsOf(number)}`;
}

function isNumber(phone: string): boolean {
  return ONLY_A_NUMBER.test(narrowed(phone)) && digitsOf(phone).length >= FEWEST_DIGITS;
}

/** Turns the full-width signs of an East Asian keyboard into the usual ones. */
function narrowed(phone: string): string {
  return phone.normalize("NFKC");
}

function digitsOf(phone: string): string {
  return (phone.match(/\p{Nd}/gu) ?? []).map((digit) => readWholeNumber(digit)).join("");
}
