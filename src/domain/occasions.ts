import { type Birthday, birthdayToDay, nextBirthday } from "./birthdays";
import { type Day, dayOf, DAYS_IN_WEEK, instantOn, mondayOf } from "./days";
import type { WantedNotification } from "./notifications";
import { outsideQuietHours, type QuietHours } from "./quietHours";
import { MORNING_HOUR } from "./reminders";
import type { Settings } from "./settings";

const WEEKLY_LOOK_HOUR = 18;

/** What the user asked to be told of. Nobody at rest is among the birthdays and items. */
export interface OccasionFacts {
  birthdays: { personId: string; name: string; birthday: Birthday }[];
  items: { itemId: string; name: string | null; plannedOn: Day }[];
  /** An archive that is covered, or is for someone whom the user had to leave, has no name here. */
  daysToRemember: { archiveId: string; name: string; date: Birthday }[];
}

type Choices = QuietHours & Pick<Settings, "namesInNotifications" | "weeklyLook">;

/** Each occasion's next notification, and any from earlier today. None quotes the journal. */
export function listOccasions(
  facts: OccasionFacts,
  choices: Choices,
  now: Date,
): WantedNotification[] {
  const today = dayOf(now);
  // Quiet hours can carry yesterday's occasion into today.
  const yesterday = today - 1;

  function next(
    days: Day[],
    hour: number,
    notification: Omit<WantedNotification, "at">,
  ): WantedNotification[] {
    const times = days.map((day) => outsideQuietHours(instantOn(day, hour), choices));
    const earlierToday = times.filter((time) => time <= now && dayOf(time) === today);
    const upcoming = times.filter((time) => time > now).slice(0, 1);
    return [...earlierToday, ...upcoming].map((at) => ({ ...notification, at }));
  }

  const names = (name: string | null): boolean => choices.namesInNotifications && Boolean(name);
  const sunday = mondayOf(yesterday) + DAYS_IN_WEEK - 1;

  return [
    ...facts.birthdays.flatMap(({ personId, name, birthday }) =>
      next(twoYearlyDays(birthday, yesterday), MORNING_HOUR, {
        subjectId: `birthday-${personId}`,
        text: names(name) ? `It’s ${name}’s birthday.` : "Someone who matters has a birthday.",
        opens: `/people/${personId}`,
      }),
    ),
    ...facts.items.flatMap(({ itemId, name, plannedOn }) =>
      next([plannedOn], MORNING_HOUR, {
        subjectId: `item-${itemId}`,
        text: names(name)
          ? `You picked today for something with ${name}.`
          : "You picked today for something in a tracker.",
        opens: `/items/${itemId}`,
      }),
    ),
    ...facts.daysToRemember.flatMap(({ archiveId, name, date }) =>
      next(twoYearlyDays(date, Math.max(yesterday, birthdayToDay(date))), MORNING_HOUR, {
        subjectId: `archive-${archiveId}`,
        text: names(name) ? `A day to remember ${name}.` : "A day that you asked to remember.",
        opens: `/archives/${archiveId}`,
      }),
    ),
    ...next(choices.weeklyLook ? [sunday, sunday + DAYS_IN_WEEK] : [], WEEKLY_LOOK_HOUR, {
      subjectId: "weekly-look",
      text: "A look at your week is ready when you are.",
      opens: "/reports",
    }),
  ];
}

function twoYearlyDays(date: Birthday, from: Day): Day[] {
  const first = nextBirthday(date, from);
  return [first, nextBirthday(date, first + 1)];
}
