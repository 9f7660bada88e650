import { App } from "@/App";
import type { Services } from "@/services/services";
import { type ReactNode, useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { type DevJournal, openDevJournal } from "./devJournal";
import { DevPanel } from "./panel/DevPanel";

const opening = openDevJournal();
const createServices = async (): Promise<Services> => (await opening).services;

export function DevApp(): ReactNode {
  const [journal, setJournal] = useState<DevJournal>();
  const [isRunning, setIsRunning] = useState(true);

  useEffect(() => void opening.then(setJournal), []);

  async function relaunchAfter(change: () => Promise<void>): Promise<void> {
    setIsRunning(false);
    await change().finally(() => setIsRunning(true));
  }

  return (
    <SafeAreaProvider>
      <DevPanel journal={isRunning ? journal : undefined} relaunchAfter={relaunchAfter} />
      {isRunning && <App createServices={createServices} />}
    </SafeAreaProvider>
  );
}
