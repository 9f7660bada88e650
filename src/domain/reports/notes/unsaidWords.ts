import { isSince, placedAt } from "../bond";
import type { NoteRule } from "./note";

const MIN_AGE_DAYS = 60;
const MIN_CONTACTS_SINCE = 3;

export const unsaidWords: NoteRule = ({ name, log, oldestUnsaid }, today) => {
  if (!oldestUnsaid) return null;
  const { trackerId, text, writtenAt } = oldestUnsaid;
  const written = placedAt(new Date(writtenAt));
  const earliestNeeded = log.contacts[MIN_CONTACTS_SINCE - 1];
  if (today - written.day < MIN_AGE_DAYS || !earliestNeeded || !isSince(earliestNeeded, written))
    return null;

  const title = `Still to say to ${name}`;
  return {
    title,
    headline: title,
    evidence: `“${text}”`,
    step: { does: "open-tracker", trackerId, label: "Open the tracker" },
  };
};
