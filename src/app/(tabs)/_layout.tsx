import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { FloatingTabs, type Tab } from "@/ui/FloatingTabs";

const TABS: Tab[] = [
  { name: "index", label: "People", icon: "people-outline" },
  { name: "reports", label: "Reports", icon: "pulse-outline" },
  { name: "trackers", label: "Trackers", icon: "checkmark-circle-outline" },
  { name: "archives", label: "Archives", icon: "leaf-outline" },
  { name: "settings", label: "Settings", icon: "settings-outline" },
];

export default function TabRoutes(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <FloatingTabs
          tabs={TABS}
          current={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
