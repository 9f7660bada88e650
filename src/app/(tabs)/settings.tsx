import type { ReactNode } from "react";
import { Loaded } from "@/components/common/Loaded";
import { DataRows } from "@/components/settings/DataRows";
import { PrivacyRows } from "@/components/settings/PrivacyRows";
import { ReminderRows } from "@/components/settings/ReminderRows";
import { SlideSecondsRow } from "@/components/settings/SlideSecondsRow";
import { useSettings } from "@/hooks/settings";
import { RowCard } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { TabBody } from "@/ui/TabBody";

export default function SettingsTab(): ReactNode {
  return (
    <Screen overline="Only on this phone" title="Settings">
      <Loaded query={useSettings()}>
        {(settings) => (
          <TabBody>
            <Section title="Reminders">
              <ReminderRows settings={settings} />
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
