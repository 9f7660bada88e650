import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { JournalScreens } from "@/components/common/JournalScreens";
import { OpeningFailed } from "@/components/common/OpeningFailed";
import { ScreenFailed } from "@/components/common/ScreenFailed";
import { Recovery } from "@/components/recovery/Recovery";
import { useAppStateWatch } from "@/hooks/useAppStateWatch";
import { useOpening } from "@/hooks/useOpening";
import { InFront } from "@/ui/inFront";
import { Backdrop } from "@/ui/Screen";

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: ScreenFailed };

export const ErrorBoundary = ScreenFailed;

export default function RootLayout(): ReactNode {
  const isInFront = useAppStateWatch();
  const { condition, reopen } = useOpening();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <InFront value={isInFront}>
          <StatusBar style="auto" />
          {condition.name === "opening" && <Backdrop />}
          {condition.name === "open" && <JournalScreens />}
          {condition.name === "damaged" && <Recovery reopen={reopen} />}
          {condition.name === "failed" && (
            <OpeningFailed error={condition.error} onRetry={reopen} />
          )}
        </InFront>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
