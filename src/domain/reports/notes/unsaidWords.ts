import { dayOf } from "../../days";
import { daysAgo } from "../../wording";
import type { NoteRule } from "./note";

const MIN_AGE_DAYS = 60;
const MIN_CONTACTS_SINCE = 3;

export const unsaidWords: NoteRule = ({ name, log, oldestUnsaid }, today) => {
  if (!oldestUnsaid) return null;
  const { trackerId, writtenAt } = oldestUnsaid;
  const age = today - dayOf(new Date(writtenAt));
  const contactsSince = log.contacts.filter((contact) => contact.time > writtenAt).length;
  if (age < MIN_AGE_DAYS || contactsSince < MIN_CONTACTS_SINCE) return null;

  return {
    title: "Something is still unsaid",
    headline: `Something is still unsaid to ${name}`,
    evidence: `You wrote it down ${daysAgo(age)}, and have been in touch at least ${MIN_CONTACTS_SINCE} times since.`,
    step: { does: "open-tracker", trackerId, label: "Open the tracker" },
  };
};
