import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { savePreferences } from "@/actions/settings/savePreferences";
import { useAllowNotifications, useNotificationPermission } from "@/hooks/reminders";
import { useDeviceState, useSettings } from "@/hooks/settings";
import { useAction } from "@/hooks/useAction";
import { showToast } from "@/state/toast";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

/** Offers birthday notices until the user has answered once, here or in Settings. */
export function BirthdayOffer({ style }: Pick<ViewProps, "style">): ReactNode {
  const isUnanswered = useDeviceState().data?.birthdayNoticesOffered === false;
  const isOff = useSettings().data?.birthdayNotices === false;
  const permission = useNotificationPermission();
  const allowNotifications = useAllowNotifications();
  const save = useAction(savePreferences);
  if (!isUnanswered || !isOff) return null;

  async function accept(): Promise<void> {
    if (!(await save({ birthdayNotices: true })).ok) return;
    const asked = permission === "askable" ? await allowNotifications() : null;
    const isAllowed = (asked?.ok ? asked.value : permission) === "granted";
    showToast(
      isAllowed
        ? "Birthday notices are on"
        : "Birthday notices will come once you allow notifications",
    );
  }

  return (
    <Card style={style}>
      <Column gap="none">
        <Text variant="rowTitle">Would you like birthday notices?</Text>
        <Text variant="caption">
          One comes on the morning of each birthday.{" "}
          {permission === "denied"
            ? "They need notifications, which are off in your phone’s settings."
            : "You can change this in Settings."}
        </Text>
      </Column>
      <Row gap="small" wrap>
        <Button label="Turn on" emphasis="quiet" grow onPress={accept} />
        <Button
          label="No thanks"
          emphasis="quiet"
          grow
          onPress={() => save({ birthdayNotices: false })}
        />
      </Row>
    </Card>
  );
}
