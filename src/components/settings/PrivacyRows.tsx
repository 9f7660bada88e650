import type { ReactNode } from "react";
import { setCrashReports } from "@/actions/settings/setCrashReports";
import { setNamesInNotifications } from "@/actions/settings/setNamesInNotifications";
import type { Settings } from "@/domain/settings";
import { useSetLock } from "@/hooks/settings";
import { useAction } from "@/hooks/useAction";
import { RowCard } from "@/ui/Card";
import { SwitchRow } from "@/ui/SwitchRow";

export function PrivacyRows({ settings }: { settings: Settings }): ReactNode {
  return (
    <RowCard>
      <SwitchRow
        icon="lock-closed-outline"
        title="App lock"
        detail="Face, fingerprint or passcode"
        value={settings.lockEnabled}
        onChange={useSetLock()}
      />
      <SwitchRow
        icon="eye-outline"
        title="Names in notifications"
        detail="They can show on a locked phone"
        value={settings.namesInNotifications}
        onChange={useAction(setNamesInNotifications)}
      />
      <SwitchRow
        icon="bug-outline"
        title="Crash reports"
        detail="Kept on this phone, without any of your words"
        value={settings.crashReports}
        onChange={useAction(setCrashReports)}
      />
    </RowCard>
  );
}
