import { Redirect, Stack } from "expo-router";
import type { ReactNode } from "react";
import { requestEntry } from "@/actions/settings/requestEntry";
import type { Settings } from "@/domain/settings";
import { useCrashReports } from "@/hooks/crashReports";
import { useDeviceState, useSettings } from "@/hooks/settings";
import { useLockGate } from "@/hooks/useLockGate";
import { useNotificationTaps } from "@/hooks/useNotificationTaps";
import { useUpkeep } from "@/hooks/useUpkeep";
import { useColors } from "@/theme/themed";
import { Backdrop } from "@/ui/Screen";
import { LockCover } from "../settings/LockCover";
import { OpeningFailed } from "./OpeningFailed";

const FULL_SCREEN_PHOTO = { animation: "fade", gestureEnabled: false } as const;

/** Every screen of a journal that has opened, behind its lock. */
export function JournalScreens(): ReactNode {
  const hasCaughtUp = useUpkeep();
  const settings = useSettings();
  const deviceState = useDeviceState();

  // Nothing shows until the settings have said whether it should be locked.
  if (settings.data && deviceState.data && hasCaughtUp)
    return <Routes settings={settings.data} welcomed={deviceState.data.welcomed} />;

  const error = settings.error ?? deviceState.error;
  const readAgain = (): unknown => Promise.all([settings.refetch(), deviceState.refetch()]);
  return error ? <OpeningFailed error={error} onRetry={readAgain} /> : <Backdrop />;
}

function Routes({ settings, welcomed }: { settings: Settings; welcomed: boolean }): ReactNode {
  const colors = useColors();
  const lock = useLockGate(settings.lockEnabled, requestEntry);
  useNotificationTaps(welcomed && !lock.isCovered);
  useCrashReports(settings.crashReports);
  return (
    <LockCover {...lock}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.base } }}
        // A guard covers only the screens that it names, and a link can open any.
        screenLayout={({ route, children }) =>
          welcomed || route.name === "welcome" ? children : <Redirect href="/welcome" />
        }
      >
        <Stack.Protected guard={welcomed}>
          <Stack.Screen name="(tabs)" />
          {/* A swipe reads the chart or skips a photo, so it must not also go back. */}
          <Stack.Screen name="people/[id]/report" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="slideshow/[id]" options={FULL_SCREEN_PHOTO} />
          <Stack.Screen name="look-back/slideshow" options={FULL_SCREEN_PHOTO} />
          <Stack.Screen name="photos/[id]/index" options={FULL_SCREEN_PHOTO} />
        </Stack.Protected>
        <Stack.Protected guard={!welcomed}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </LockCover>
  );
}
