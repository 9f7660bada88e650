import { App } from "@/App";
import type { Services } from "@/services/services";
import { reloadAppAsync } from "expo";
import { type ReactNode, useEffect, useState } from "react";
import { Platform, View } from "react-native";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";
import { type DevJournal, openDevJournal } from "./devJournal";
import { DevPanel } from "./panel/DevPanel";

const routes = require.context("../src/app");
const opening = openDevJournal();
let hasFailed = false;

// Once expo-sqlite's worker has found the browser's file in use, only a new page can open it.
async function openServices(): Promise<Services> {
  if (hasFailed) await reloadAppAsync();
  try {
    return (await opening).services;
  } catch (error) {
    hasFailed = true;
    throw error;
  }
}

export function DevApp(): ReactNode {
  const [journal, setJournal] = useState<DevJournal>();
  const [isRunning, setIsRunning] = useState(true);

  useEffect(() => void opening.then(setJournal, console.error), []);

  async function relaunchAfter(change: () => Promise<void>): Promise<void> {
    setIsRunning(false);
    await change().finally(() => setIsRunning(true));
  }

  return (
    <SafeAreaProvider>
      <DevPanel journal={isRunning ? journal : undefined} relaunchAfter={relaunchAfter} />
      {isRunning && <AppUnderPanel />}
    </SafeAreaProvider>
  );
}

function AppUnderPanel(): ReactNode {
  const { top } = useSafeAreaInsets();
  // A phone measures the app's insets from where it starts. A browser repeats the window's.
  const marginTop = Platform.OS === "web" ? -top : 0;
  return (
    <View style={{ flex: 1, marginTop }}>
      <App routes={routes} openServices={openServices} />
    </View>
  );
}
