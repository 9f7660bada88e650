import type { ReactNode } from "react";
import { dayOf } from "@/domain/days";
import type { PersonProfile } from "@/domain/peopleList";
import { isDue, isPaused } from "@/domain/reminders";
import { daysAgo, formatWeekdayDate } from "@/domain/wording";
import { useSnooze } from "@/hooks/reminders";
import { useNow } from "@/state/now";
import { Button } from "@/ui/Button";
import { IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

export function ReminderRow({ person }: { person: PersonProfile }): ReactNode {
  const now = useNow();
  const snooze = useSnooze();
  const { reminder } = person;
  const dueDay = dayOf(reminder.dueAt);

  if (isPaused(reminder)) {
    const reason =
      person.stage === "farewell" ? "None are sent in farewell" : "While you write a farewell";
    return (
      <ListRow
        leading={<IconTile name="notifications-off-outline" />}
        title="Reminders paused"
        detail={reason}
      />
    );
  }
  const bell = <IconTile name="notifications-outline" />;
  if (isDue(reminder, now)) {
    return (
      <ListRow
        leading={bell}
        title="Time to reconnect"
        detail={`Due ${daysAgo(dayOf(now) - dueDay)}`}
        trailing={<Button label="Snooze" emphasis="quiet" onPress={() => snooze(person.id)} />}
      />
    );
  }
  const title = reminder.state === "snoozed" ? "Snoozed until" : "Next reminder";
  return <ListRow leading={bell} title={title} detail={formatWeekdayDate(dueDay)} />;
}
