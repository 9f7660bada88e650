import type { ContactLog } from "../contacts";
import type { Day } from "../days";
import { WARMTH_SAMPLE_SIZE } from "../score";
import { capitalized, formatShortDate } from "../wording";
import { isStrained } from "./bond";
import { howTheyFelt, timeAgo } from "./phrases";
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
    return capitalized(`${pace}, and ${feeling}.`);
  if (log.contacts.length === 1) return capitalized(`${feeling} when ${pace}.`);
  return capitalized(`${feeling}, ${rhythm && !rhythm.hasEnded ? "though" : "and"} ${pace}.`);
}

function paceClause(rhythm: Rhythm | null, silence: number, today: Day): string {
  const lastTime = timeAgo(silence);
  if (!rhythm)
    return silence === 0 ? "you were in touch today" : `you were last in touch ${lastTime}`;
  const pace = describePace(rhythm.usualGap);
  const start = formatShortDate(rhythm.since, today);
  return rhythm.hasEnded
    ? `you were in touch ${pace} from ${start} until ${lastTime}`
    : `you have been in touch ${pace} since ${start}`;
}

function feelingClause({ contacts }: ContactLog, count: number): string {
  const latest = contacts.slice(0, count);
  const subject = ["it", "so far it has"][latest.length - 1] ?? "the last few times";
  return `${subject} felt ${howTheyFelt(latest)}`;
}
