import { type Day, dayOf, isInLastDays } from "../days";
import type { Stage } from "../people";
import { exactScoreOn, scoreOn } from "../score";
import { type Bond, type Face, isAtRest, isSince, placedAt } from "./bond";
import { formatSilence, timeAgo } from "./phrases";

export const DRIFTING_BELOW = 40;
export const DRIFTING_FOR_DAYS = 14;
const DISTANT_BELOW = 15;
const STEADY_FROM = 70;
const QUIET_AFTER_CHANGE_DAYS = 14;
const QUIET_AFTER_NOT_NOW_DAYS = 28;

export interface Suggestion {
  stage: Stage;
  reason: string;
}

export interface SuggestedMove extends Suggestion {
  person: Face;
}

/** A stage for the user to confirm. The app never moves one by itself. */
export function suggestionFor(bond: Bond, today: Day): Suggestion | null {
  const { stage, log, reminderDays } = bond;
  const latest = log.contacts[0];
  if (!latest || isAtRest(bond) || wasSettledLately(bond, today)) return null;
  const score = scoreOn(today, log, reminderDays);

  if (stage !== "distant" && (score < DISTANT_BELOW || restsOnWarmthAlone(bond, today))) {
    const reason = `The score is ${score}, after ${formatSilence(today - latest.day)} without contact.`;
    return { stage: "distant", reason };
  }
  if (stage === "active" || stage === "steady") {
    const reason = `The score has been below ${DRIFTING_BELOW} for at least two weeks.`;
    return hasStayedLow(bond, today) ? { stage: "drifting", reason } : null;
  }
  if (score >= STEADY_FROM && isSince(latest, bond.stageChange ?? placedAt(bond.createdAt))) {
    const reason = `You were in touch ${timeAgo(today - latest.day)}, and the score is ${score}.`;
    return { stage: "steady", reason };
  }
  return null;
}

function wasSettledLately(bond: Bond, today: Day): boolean {
  const isWithin = (days: number, day: Day | null): boolean =>
    day !== null && isInLastDays(days + 1, day, today);
  return (
    isWithin(QUIET_AFTER_CHANGE_DAYS, bond.stageChange?.day ?? null) ||
    isWithin(
      QUIET_AFTER_NOT_NOW_DAYS,
      bond.suggestionDeclinedAt && dayOf(bond.suggestionDeclinedAt),
    )
  );
}

// Warmth never fades, so by itself it could hold a score at 15 for ever.
function restsOnWarmthAlone({ log, reminderDays }: Bond, today: Day): boolean {
  const { recency, frequency } = exactScoreOn(today, log, reminderDays);
  return recency === 0 && frequency === 0;
}

function hasStayedLow({ log, reminderDays }: Bond, today: Day): boolean {
  for (let day = today; day >= today - DRIFTING_FOR_DAYS; day -= 1) {
    if (scoreOn(day, log, reminderDays) >= DRIFTING_BELOW) return false;
  }
  return true;
}
