import type { ContactKind } from "./contacts";
import { optionalLine, readWholeNumber } from "./text";

export type ReachKind = Extract<ContactKind, "call" | "message">;

const PHONE_LIMIT = 40;
const FEWEST_DIGITS = 3;
// A number pasted from an address book comes with unseen direction marks, which are `Cf`.
const ONLY_A_NUMBER = /^[\s(\p{Cf}]*\+?[\p{Nd}\p{Pd}\p{Cf}\s()./]+$/u;
const schemes: Record<ReachKind, string> = { call: "tel", message: "sms" };

/** It is kept as typed. Letters are refused, since "ext. 12" would be dialled as two more digits. */
export const phoneSchema = optionalLine(PHONE_LIMIT).refine(
  (phone) => phone === "" || (ONLY_A_NUMBER.test(phone) && digitsOf(phone).length >= FEWEST_DIGITS),
  "Enter the number in digits, like +44 20 7946 0123.",
);

/** The address that opens the phone's own app on this number. */
export function reachUrl(kind: ReachKind, phone: string): string {
  // In "+44 (0)20…" the zero is dialled only in place of the country code.
  const number = phone.includes("+") ? `+${digitsOf(phone.replace("(0)", ""))}` : digitsOf(phone);
  return `${schemes[kind]}:${number}`;
}

function digitsOf(phone: string): string {
  return (phone.match(/\p{Nd}/gu) ?? []).map((digit) => readWholeNumber(digit)).join("");
}
