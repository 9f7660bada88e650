import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ComponentProps, type ReactNode, useCallback, useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { OpeningFailed } from "@/components/common/OpeningFailed";
import type { Services } from "@/services/services";
import { ServicesProvider } from "@/state/ServicesProvider";
import { fontFiles } from "@/theme/typography";

void SplashScreen.preventAutoHideAsync();

type Opening = { services: Services } | { error: unknown };

interface Props {
  routes: ComponentProps<typeof ExpoRoot>["context"];
  /** Called at each mount, so it must hand back the same services every time. */
  openServices: () => Promise<Services>;
}

export function App({ routes, openServices }: Props): ReactNode {
  const [opening, setOpening] = useState<Opening>();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const isReady = opening !== undefined && (fontsLoaded || fontError !== null);

  const open = useCallback(
    () =>
      openServices().then(
        (services) => setOpening({ services }),
        (error: unknown) => setOpening({ error }),
      ),
    [openServices],
  );
  useEffect(() => void open(), [open]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if ("error" in opening) {
    return (
      <SafeAreaProvider>
        <OpeningFailed error={opening.error} onRetry={open} />
      </SafeAreaProvider>
    );
  }
  return (
    <ServicesProvider services={opening.services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
