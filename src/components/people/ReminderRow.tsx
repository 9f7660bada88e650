import type { ReactNode } from "react";
import { dayOf } from "@/domain/days";
import type { PersonProfile } from "@/domain/peopleList";
import { describeLastContact, formatDueDate } from "@/domain/personWording";
import { isDue } from "@/domain/reminders";
import type { RestReason } from "@/domain/rest";
import { useSetSpace } from "@/hooks/people";
import { useNotificationPermission } from "@/hooks/reminders";
import { useHasRoom } from "@/hooks/useHasRoom";
import { useNow } from "@/state/now";
import { TextButton } from "@/ui/Button";
import { IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

const pauseReasons: Record<RestReason, string> = {
  farewell: "None are sent in farewell",
  draft: "While you write a farewell",
  space: "While you take some space",
};

export function ReminderRow({ person }: { person: PersonProfile }): ReactNode {
  const { id, reminder, rest, lastContactDay } = person;
  const now = useNow();
  const permission = useNotificationPermission();
  if (rest !== null) return <PausedRow personId={id} rest={rest} />;

  const bell = <IconTile name="notifications-outline" />;
  if (isDue(reminder, now)) {
    const lastContact = describeLastContact(lastContactDay, dayOf(now));
    return <ListRow leading={bell} title="The reminder is due" detail={lastContact} />;
  }

  const date = formatDueDate(reminder, dayOf(now));
  const isSnoozed = reminder.state === "snoozed";
  if (permission === "denied" || permission === "askable") {
    return (
      <ListRow
        leading={<IconTile name="notifications-off-outline" />}
        title={`${isSnoozed ? "Snoozed until" : "Due on"} ${date}`}
        detail="Notifications are off, so only the Due badge will show."
      />
    );
  }
  return (
    <ListRow leading={bell} title={isSnoozed ? "Snoozed until" : "Next reminder"} detail={date} />
  );
}

// On a narrower screen, or with larger text, Resume goes beneath the words.
const RESUME_BESIDE_FROM_WIDTH = 240;

function PausedRow({ personId, rest }: { personId: string; rest: RestReason }): ReactNode {
  const setSpace = useSetSpace(personId);
  const fitsBeside = useHasRoom(RESUME_BESIDE_FROM_WIDTH);
  const resume = rest === "space" && (
    <TextButton label="Resume" spokenLabel="Resume reminders" onPress={() => setSpace(false)} />
  );
  return (
    <>
      <ListRow
        leading={<IconTile name="notifications-off-outline" />}
        title={rest === "farewell" ? "No reminders" : "Reminders paused"}
        detail={pauseReasons[rest]}
        trailing={fitsBeside && resume}
      />
      {!fitsBeside && resume}
    </>
  );
}
