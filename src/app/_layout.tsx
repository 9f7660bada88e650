import { type ErrorBoundaryProps, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { OpeningFailed } from "@/components/common/OpeningFailed";
import { ToastHost } from "@/components/common/ToastHost";
import { useReminderResponses } from "@/hooks/reminders";
import { useDeviceState } from "@/hooks/settings";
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
  const { data: deviceState, error } = useDeviceState();

  if (!deviceState) return error ? <OpeningFailed error={error} /> : <Backdrop />;
  if (upkeepRounds === 0) return <Backdrop />;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ClockChanges value={upkeepRounds}>
          <StatusBar style="auto" />
          <Routes welcomed={deviceState.welcomed} />
          <ToastHost />
        </ClockChanges>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function Routes({ welcomed }: { welcomed: boolean }): ReactNode {
  const colors = useColors();
  useReminderResponses(welcomed);
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.base } }}>
      <Stack.Protected guard={welcomed}>
        <Stack.Screen name="(tabs)" />
        {/* A swipe in the slideshow skips a photo, so it must not also go back. */}
        <Stack.Screen
          name="slideshow/[id]"
          options={{ animation: "fade", gestureEnabled: false }}
        />
      </Stack.Protected>
      <Stack.Protected guard={!welcomed}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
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
