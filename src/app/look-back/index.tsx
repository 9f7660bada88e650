import { router } from "expo-router";
import type { ReactNode } from "react";
import { Loaded } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { CalendarCard } from "@/components/lookBack/CalendarCard";
import { FoundAgain, MostOften, Warmest } from "@/components/lookBack/CompanySections";
import { DatedPhotos } from "@/components/lookBack/DatedPhotos";
import { PeriodMoments } from "@/components/lookBack/PeriodMoments";
import { TotalsCard } from "@/components/lookBack/TotalsCard";
import { useLookBack, useRoutePeriod } from "@/hooks/lookBack";
import { optionsOf } from "@/ui/options";
import { ScrollBody } from "@/ui/ScrollBody";
import { Segments } from "@/ui/Segments";

const LENGTHS = optionsOf({ month: "Month", year: "Year" });

export default function LookBackPage(): ReactNode {
  const period = useRoutePeriod();
  return (
    <Page overline="Reports" title="Look back">
      <ScrollBody>
        <Segments
          label="Period"
          options={LENGTHS}
          value={period.length}
          onChange={(length) => router.setParams({ period: length })}
        />
        <Loaded query={useLookBack(period)}>
          {(lookBack) => (
            <>
              <CalendarCard lookBack={lookBack} />
              <TotalsCard lookBack={lookBack} />
              <MostOften company={lookBack.mostOften} />
              <Warmest company={lookBack.warmest} />
              <FoundAgain reunions={lookBack.foundAgain} />
              <PeriodMoments moments={lookBack.moments} />
              <DatedPhotos period={lookBack.period} photos={lookBack.photos} />
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Page>
  );
}
