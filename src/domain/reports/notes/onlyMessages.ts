import { contactsInLast } from "../bond";
import { MAKE_A_PLAN, type NoteRule, RECENT_DAYS } from "./note";

const COMPARED_CONTACTS = 5;
const MIN_SPOKEN_BEFORE = 3;

export const onlyMessages: NoteRule = ({ name, log }, today) => {
  const latest = log.contacts.slice(0, COMPARED_CONTACTS);
  const before = log.contacts.slice(COMPARED_CONTACTS, 2 * COMPARED_CONTACTS);
  if (before.length < COMPARED_CONTACTS || latest.some(({ kind }) => kind !== "message"))
    return null;
  const spoken = before.filter(({ kind }) => kind === "call" || kind === "visit").length;
  if (spoken < MIN_SPOKEN_BEFORE || contactsInLast(RECENT_DAYS, log, today) === 0) return null;

  return {
    title: "Calls and visits have turned into messages",
    headline: `Only messages with ${name} lately`,
    evidence: `The last ${COMPARED_CONTACTS} contacts were messages. Of the ${COMPARED_CONTACTS} before, ${spoken === COMPARED_CONTACTS ? "all" : spoken} were calls or visits.`,
    step: MAKE_A_PLAN,
  };
};
