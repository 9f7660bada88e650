import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { savePreferences } from "@/actions/settings/savePreferences";
import { useAllowNotifications, useNotificationPermission } from "@/hooks/reminders";
import { useSettings } from "@/hooks/settings";
import { useAction } from "@/hooks/useAction";
import { space } from "@/theme/metrics";
import { RowCard } from "@/ui/Card";
import { Column } from "@/ui/Layout";
import { SwitchRow } from "@/ui/SwitchRow";
import { NotificationsRow } from "../settings/NotificationsRow";

export function WeeklyLookOffer(): ReactNode {
  const settings = useSettings().data;
  const permission = useNotificationPermission();
  const allow = useAllowNotifications();
  const save = useAction(savePreferences);
  if (!settings) return null;

  async function change(weeklyLook: boolean): Promise<void> {
    const { ok } = await save({ weeklyLook });
    if (ok && weeklyLook && permission === "askable") await allow();
  }

  return (
    <Column style={styles.foot}>
      <RowCard>
        <SwitchRow
          icon="notifications-outline"
          title="A look each Sunday"
          detail="One notification on Sunday evening, which opens this page."
          value={settings.weeklyLook}
          onChange={change}
        />
        {settings.weeklyLook && permission !== "granted" && <NotificationsRow />}
      </RowCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  foot: { paddingTop: space.screen },
});
