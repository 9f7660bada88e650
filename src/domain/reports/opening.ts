import type { ContactLog } from "../contacts";
import type { Day } from "../days";
import { UNDESCRIBED_CONTACT } from "../lastInTouch";
import { WARMTH_SAMPLE_SIZE } from "../score";
import { capitalized } from "../wording";
import { isStrained } from "./bond";
import { formatStretch, howTheyFelt, lastInTouch, timeAgo } from "./phrases";
import { describePace, type Rhythm, rhythmOf } from "./rhythm";

const LAST_FEW = 3;

/**
 * One sentence on the rhythm and how it has felt. Strain comes first, so that a high score never
 * speaks for a strained relationship. Null for someone with no contact.
 */
export function openingSentence(log: ContactLog, today: Day): string | null {
  const latest = log.contacts[0];
  if (!latest) return null;
  const rhythm = rhythmOf(log, today);
  const pace = paceClause(rhythm, today - latest.day, today);
  const feeling = feelingClause(log, isStrained(log) ? WARMTH_SAMPLE_SIZE : LAST_FEW);

  if (!isStrained(log) && !isStrained(log, LAST_FEW))
    return capitalized(isUndescribed(log) ? `${pace}.` : `${pace}, and ${feeling}.`);
  if (log.contacts.length === 1) return capitalized(`${feeling} when ${pace}.`);
  return capitalized(`${feeling}, ${rhythm && !rhythm.hasEnded ? "though" : "and"} ${pace}.`);
}

/** "Last in touch" and Catch up log a neutral contact without asking how it felt. */
function isUndescribed({ contacts }: ContactLog): boolean {
  const { kind, warmth } = UNDESCRIBED_CONTACT;
  return contacts.slice(0, LAST_FEW).every((one) => one.kind === kind && one.warmth === warmth);
}

function paceClause(rhythm: Rhythm | null, silence: number, today: Day): string {
  if (!rhythm) return lastInTouch(silence);
  const pace = describePace(rhythm.usualGap);
  // Only the latest gaps are looked at, so "since" would suggest that the habit began there.
  return rhythm.hasEnded
    ? `you were in touch ${pace} until ${timeAgo(silence)}`
    : `you have been in touch ${pace} over the past ${formatStretch(today - rhythm.since)}`;
}

function feelingClause({ contacts }: ContactLog, count: number): string {
  const latest = contacts.slice(0, count);
  const subject = ["it", "the last two times"][latest.length - 1] ?? "the last few times";
  return `${subject} felt ${howTheyFelt(latest)}`;
}
