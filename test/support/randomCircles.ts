import { array, constantFrom, integer, option, record } from "fast-check";
import { birthdayFromDay } from "@/domain/birthdays";
import { CONTACT_KINDS } from "@/domain/contacts";
import { RELATIONSHIPS, STAGES } from "@/domain/people";
import { ago, TODAY } from "./builders";

const between = (min, max) => integer({ min, max });

const habits = record({
  type: constantFrom(...RELATIONSHIPS),
  stage: constantFrom("active", "active", ...STAGES),
  movedAgo: option(between(0, 400)),
  reminderDays: constantFrom(7, 14, 30, 90, 365),
  birthdayIn: option(between(-40, 300)),
  silence: constantFrom(0, 1, 3, 12, 30, 58, 75, 140, 400, 900),
  pace: constantFrom(1, 2, 4, 7, 14, 30, 90),
  mood: between(1, 5),
  contacts: array(
    record({
      stretch: between(0, 20),
      swing: between(-2, 2),
      kind: constantFrom("message", ...CONTACT_KINDS),
    }),
    { maxLength: 30, size: "max" },
  ),
});

function personWith({ silence, pace, mood, contacts, movedAgo, birthdayIn, ...rest }, index) {
  let days = silence;
  return {
    ...rest,
    name: `Person ${String.fromCharCode(65 + index)}`,
    birthday: birthdayIn === null ? null : birthdayFromDay(TODAY + birthdayIn, false),
    stageChangedAt: movedAgo === null ? null : ago(movedAgo),
    dueAgo: silence - rest.reminderDays,
    contacts: contacts.map(({ stretch, swing, kind }) => {
      const contact = { ago: days, kind, warmth: Math.max(1, Math.min(5, mood + swing)) };
      days += Math.round((pace * stretch) / 10);
      return contact;
    }),
  };
}

/** People for `aBond`, each with a pace and a mood of their own. */
export const randomCircles = array(habits, { minLength: 1, maxLength: 20, size: "max" }).map(
  (people) => people.map(personWith),
);
