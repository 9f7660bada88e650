import { router } from "expo-router";
import type { ReactNode } from "react";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { ChartCard } from "@/components/reports/ChartCard";
import { PersonNotes } from "@/components/reports/PersonNotes";
import { RhythmCard } from "@/components/reports/RhythmCard";
import { ScoreBreakdown } from "@/components/reports/ScoreBreakdown";
import { StageHistory } from "@/components/reports/StageHistory";
import { SuggestionCard } from "@/components/reports/SuggestionCard";
import type { PersonReport } from "@/domain/reports/personReport";
import { useRouteId } from "@/hooks/navigation";
import { usePersonReport } from "@/hooks/reports";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

export default function HealthReport(): ReactNode {
  const id = useRouteId();
  return (
    <LoadedPage query={usePersonReport(id)} noun="person">
      {(report) => (
        <Page
          overline="Health report"
          title={report.person.name}
          trailing={
            <IconButton
              icon="person-outline"
              label="Open their page"
              onPress={() => router.dismissTo(`/people/${id}`)}
            />
          }
        >
          {report.person.stage === "farewell" ? (
            <ScrollBody>
              <Notice
                icon="leaf-outline"
                title="No report in farewell"
                message="This bond is no longer scored. Its timeline is still on their page."
              />
            </ScrollBody>
          ) : (
            <Report report={report} />
          )}
        </Page>
      )}
    </LoadedPage>
  );
}

function Report({ report }: { report: PersonReport }): ReactNode {
  const { person, opening, firstContactDay, basis, suggestion } = report;
  return (
    <ScrollBody
      footer={
        <Button
          label="Log contact"
          icon="add"
          onPress={() => router.navigate(`/people/${person.id}/log-contact`)}
        />
      }
    >
      {opening !== null && <Text variant="letter">{opening}</Text>}
      {firstContactDay !== null ? (
        <ChartCard weeks={report.weeks} firstContactDay={firstContactDay} />
      ) : (
        <Notice
          icon="pulse-outline"
          title="No contact yet"
          message="The score and its line begin with the first contact that you log."
        />
      )}
      {suggestion && <SuggestionCard {...suggestion} person={person} />}
      <PersonNotes report={report} />
      {basis && (
        <>
          <Section title={`Why ${report.score}`}>
            <ScoreBreakdown parts={report.parts} basis={basis} />
          </Section>
          <Section title="Your rhythm">
            <RhythmCard report={report} />
          </Section>
        </>
      )}
      <Section title="Stages">
        <StageHistory report={report} />
      </Section>
    </ScrollBody>
  );
}
