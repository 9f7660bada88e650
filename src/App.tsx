import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { OpeningFailed } from "@/components/common/OpeningFailed";
import type { Services } from "@/services/services";
import { ServicesProvider } from "@/state/ServicesProvider";
import { fontFiles } from "@/theme/typography";

const routes = require.context("./app");

void SplashScreen.preventAutoHideAsync();

type Opening = { services: Services } | { error: unknown };

interface Props {
  createServices: () => Promise<Services>;
}

export function App({ createServices }: Props): ReactNode {
  const [opening, setOpening] = useState<Opening>();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const isReady = opening !== undefined && (fontsLoaded || fontError !== null);

  useEffect(() => {
    createServices().then(
      (services) => setOpening({ services }),
      (error: unknown) => setOpening({ error }),
    );
  }, [createServices]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if ("error" in opening) {
    return (
      <SafeAreaProvider>
        <OpeningFailed error={opening.error} />
      </SafeAreaProvider>
    );
  }
  return (
    <ServicesProvider services={opening.services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
