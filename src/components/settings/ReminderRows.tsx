import { router } from "expo-router";
import type { ReactNode } from "react";
import { savePreferences } from "@/actions/settings/savePreferences";
import { describeQuietHours } from "@/domain/quietHours";
import type { Settings } from "@/domain/settings";
import { useAction } from "@/hooks/useAction";
import { useIs24Hours } from "@/state/now";
import { RowCard } from "@/ui/Card";
import { LinkRow } from "@/ui/LinkRow";
import { SwitchRow } from "@/ui/SwitchRow";
import { NotificationsRow } from "./NotificationsRow";

const editReminders = (): void => router.navigate("/settings/reminders");

export function ReminderRows({ settings }: { settings: Settings }): ReactNode {
  const save = useAction(savePreferences);
  const uses24Hours = useIs24Hours();
  return (
    <RowCard>
      <NotificationsRow />
      <LinkRow
        icon="timer-outline"
        title="Default interval"
        detail={`${settings.defaultReminderDays} days, for new people`}
        onPress={editReminders}
      />
      <LinkRow
        icon="moon-outline"
        title="Quiet hours"
        detail={describeQuietHours(settings, uses24Hours)}
        onPress={editReminders}
      />
      <SwitchRow
        icon="gift-outline"
        title="Birthday notices"
        detail="On the morning of each birthday"
        value={settings.birthdayNotices}
        onChange={(birthdayNotices) => save({ birthdayNotices })}
      />
      <SwitchRow
        icon="pulse-outline"
        title="Weekly look"
        detail="Your reports, on Sunday evening"
        value={settings.weeklyLook}
        onChange={(weeklyLook) => save({ weeklyLook })}
      />
    </RowCard>
  );
}
