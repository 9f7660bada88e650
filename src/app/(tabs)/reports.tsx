import { router } from "expo-router";
import type { ReactNode } from "react";
import { Loaded } from "@/components/common/Loaded";
import { SummaryList } from "@/components/reports/SummaryList";
import { mondayOf } from "@/domain/days";
import { formatMonthDay } from "@/domain/wording";
import { useSummary } from "@/hooks/reports";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { TabBody } from "@/ui/TabBody";

export default function ReportsTab(): ReactNode {
  const query = useSummary();
  return (
    <Screen
      overline={`Week of ${formatMonthDay(mondayOf(useToday()))}`}
      title="Reports"
      trailing={
        query.data?.hasEnoughContacts && (
          <IconButton
            icon="calendar-outline"
            label="Look back"
            onPress={() => router.navigate("/look-back")}
          />
        )
      }
    >
      <Loaded query={query}>
        {(summary) =>
          summary.hasEnoughContacts ? <SummaryList summary={summary} /> : <TooFewContacts />
        }
      </Loaded>
    </Screen>
  );
}

function TooFewContacts(): ReactNode {
  return (
    <TabBody>
      <Notice
        icon="pulse-outline"
        title="Log a few contacts to see patterns"
        message="Once you have logged contact with two people, this shows how each bond is changing."
      >
        <Button label="Go to People" onPress={() => router.navigate("/")} />
      </Notice>
    </TabBody>
  );
}
