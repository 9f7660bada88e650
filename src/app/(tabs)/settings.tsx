import { router } from "expo-router";
import type { ReactNode } from "react";
import { savePreferences } from "@/actions/settings/savePreferences";
import { Loaded } from "@/components/common/Loaded";
import { DataRows } from "@/components/settings/DataRows";
import { NotificationsRow } from "@/components/settings/NotificationsRow";
import { PrivacyRows } from "@/components/settings/PrivacyRows";
import { SlideSecondsRow } from "@/components/settings/SlideSecondsRow";
import { describeQuietHours } from "@/domain/quietHours";
import { useSettings } from "@/hooks/settings";
import { useAction } from "@/hooks/useAction";
import { RowCard } from "@/ui/Card";
import { LinkRow } from "@/ui/LinkRow";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { TabBody } from "@/ui/TabBody";

const editReminders = (): void => router.navigate("/settings/reminders");

export default function SettingsTab(): ReactNode {
  const save = useAction(savePreferences);
  return (
    <Screen overline="Only on this phone" title="Settings">
      <Loaded query={useSettings()}>
        {(settings) => (
          <TabBody>
            <Section title="Reminders">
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
                  detail={describeQuietHours(settings)}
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
                  detail="On Sunday evening, to open Reports"
                  value={settings.weeklyLook}
                  onChange={(weeklyLook) => save({ weeklyLook })}
                />
              </RowCard>
            </Section>
            <Section title="Slideshow">
              <RowCard>
                <SlideSecondsRow seconds={settings.slideSeconds} />
              </RowCard>
            </Section>
            <Section title="Privacy">
              <PrivacyRows settings={settings} />
            </Section>
            <Section title="Your data">
              <DataRows />
            </Section>
          </TabBody>
        )}
      </Loaded>
    </Screen>
  );
}
