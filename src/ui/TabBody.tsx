import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { space } from "@/theme/metrics";
import { useTabPadding } from "./tabSpace";
import { underTitle } from "./underTitle";

/** A tab's scrolling content, where that is not a long list. */
export function TabBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      style={underTitle.scroller}
      contentContainerStyle={[underTitle.content, useTabPadding(), { gap: space.gap }]}
    >
      {children}
    </ScrollView>
  );
}
