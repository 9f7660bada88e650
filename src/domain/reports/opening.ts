import type { ContactLog, DatedContact } from "../contacts";
import type { Day } from "../days";
import { isUndescribed } from "../lastInTouch";
import { capitalized } from "../wording";
import { isStrained, LAST_FEW, strainToTell } from "./bond";
import { formatStretch, howTheyFelt, lastInTouch, timeAgo, warmthWord } from "./phrases";
import { describePace, type Rhythm, rhythmOf } from "./rhythm";

/**
 * One sentence on the rhythm and how it has felt. Strain comes first, so that a high score never
 * speaks for a strained relationship. Null for someone with no contact.
 */
export function openingSentence(log: ContactLog, today: Day): string | null {
  const latest = log.contacts[0];
  if (!latest) return null;
  const rhythm = rhythmOf(log, today);
  const pace = paceClause(rhythm, today - latest.day, today);

  const strain = strainToTell(log);
  if (strain?.length === 1) return capitalized(`${feelingClause(strain)} when ${pace}.`);
  if (strain) {
    const link = rhythm && !rhythm.hasEnded ? "though" : "and";
    return capitalized(`${feelingClause(strain)}, ${link} ${pace}.`);
  }

  // After a quarrel, "warm on the whole" would be the average and not the truth.
  if (isStrained(log, 1)) {
    const subject = rhythm ? "the last time" : "it";
    return capitalized(`${pace}, and ${subject} felt ${warmthWord(latest.warmth)}.`);
  }

  const lastFew = log.contacts.slice(0, LAST_FEW);
  if (lastFew.every(isUndescribed)) return capitalized(`${pace}.`);
  return capitalized(`${pace}, and ${feelingClause(lastFew)}.`);
}

function paceClause(rhythm: Rhythm | null, silence: number, today: Day): string {
  if (!rhythm) return lastInTouch(silence);
  const pace = describePace(rhythm.usualGap);
  // Only the latest gaps are looked at, so "since" would suggest that the habit began there.
  return rhythm.hasEnded
    ? `you were in touch ${pace} until ${timeAgo(silence)}`
    : `you have been in touch ${pace} over the past ${formatStretch(today - rhythm.since)}`;
}

function feelingClause(latest: DatedContact[]): string {
  const subject = ["it", "the last two times"][latest.length - 1] ?? "the last few times";
  return `${subject} felt ${howTheyFelt(latest)}`;
}
