import { type ErrorBoundaryProps, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { OpeningFailed } from "@/components/common/OpeningFailed";
import { ToastHost } from "@/components/common/ToastHost";
import { LockCover } from "@/components/settings/LockCover";
import type { Settings } from "@/domain/settings";
import { useRenderErrorReport, useCrashReports } from "@/hooks/crashReports";
import { useReminderResponses } from "@/hooks/reminders";
import { useDeviceState, useSettings } from "@/hooks/settings";
import { useLockGate } from "@/hooks/useLockGate";
import { useUpkeep } from "@/hooks/useUpkeep";
import { ClockChanges } from "@/state/now";
import { useColors } from "@/theme/themed";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Backdrop, CenteredScreen } from "@/ui/Screen";

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  const upkeepRounds = useUpkeep();
  const settings = useSettings();
  const deviceState = useDeviceState();

  // Nothing shows until the settings have said whether it should be locked.
  if (!settings.data || !deviceState.data || upkeepRounds === 0) {
    const error = settings.error ?? deviceState.error;
    return error ? <OpeningFailed error={error} /> : <Backdrop />;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ClockChanges value={upkeepRounds}>
          <StatusBar style="auto" />
          <Routes settings={settings.data} welcomed={deviceState.data.welcomed} />
        </ClockChanges>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function Routes({ settings, welcomed }: { settings: Settings; welcomed: boolean }): ReactNode {
  const colors = useColors();
  const lock = useLockGate(settings.lockEnabled);
  useReminderResponses(welcomed && !lock.isCovered);
  useCrashReports(settings.crashReports);
  return (
    <LockCover {...lock}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.base } }}>
        <Stack.Protected guard={welcomed}>
          <Stack.Screen name="(tabs)" />
          {/* A swipe reads the chart or skips a photo, so it must not also go back. */}
          <Stack.Screen name="people/[id]/report" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen
            name="slideshow/[id]"
            options={{ animation: "fade", gestureEnabled: false }}
          />
        </Stack.Protected>
        <Stack.Protected guard={!welcomed}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </LockCover>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  useRenderErrorReport(error);
  return (
    <CenteredScreen>
      <Notice
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything that you saved is still in your journal."
      >
        <Button label="Try again" onPress={retry} />
      </Notice>
    </CenteredScreen>
  );
}
