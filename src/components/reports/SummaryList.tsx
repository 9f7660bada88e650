import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { stageLabels } from "@/domain/people";
import type { Standing, Summary } from "@/domain/reports/summary";
import { describeTrend } from "@/domain/reports/trend";
import { RowCard } from "@/ui/Card";
import { IconTile } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { LinkRow } from "@/ui/LinkRow";
import { ListRow } from "@/ui/ListRow";
import { SectionedList } from "@/ui/SectionedList";
import { Text } from "@/ui/Text";
import { Avatar } from "../people/Avatar";
import { AverageCard } from "./AverageCard";
import { noteIcons } from "./NoteRow";
import { Sparkline } from "./Sparkline";
import { SuggestionCard } from "./SuggestionCard";

const openReport = (personId: string): void => router.navigate(`/people/${personId}/report`);

export function SummaryList({ summary }: { summary: Summary }): ReactNode {
  const { needAttention, suggestions, notes, everyoneElse } = summary;
  return (
    <SectionedList
      header={
        <Column>
          <AverageCard summary={summary} />
          {needAttention.length + suggestions.length === 0 && (
            <RowCard>
              <ListRow
                leading={<IconTile name="heart-outline" color="active" />}
                title="All is well"
                detail="No one is due or drifting right now."
              />
            </RowCard>
          )}
        </Column>
      }
      sections={[
        {
          title: "Needs attention",
          joined: true,
          foldAfter: 5,
          rows: needAttention.map((one) => <StandingRow key={one.person.id} {...one} />),
        },
        {
          title: "Suggested moves",
          foldAfter: 3,
          rows: suggestions.map((one) => <SuggestionCard key={one.person.id} {...one} />),
        },
        {
          title: "You may have missed",
          joined: true,
          foldAfter: 6,
          rows: notes.map(({ personId, kind, headline, evidence }) => (
            <LinkRow
              key={personId}
              icon={noteIcons[kind]}
              title={headline}
              detail={evidence}
              onPress={() => openReport(personId)}
            />
          )),
        },
        {
          title: needAttention.length > 0 ? "Everyone else" : "Everyone",
          joined: true,
          rows: everyoneElse.map((one) => <StandingRow key={one.person.id} {...one} />),
        },
      ]}
    />
  );
}

function StandingRow({ person, concern, trend, score }: Standing): ReactNode {
  const detail = concern ?? (score === null ? "No contact yet" : stageLabels[person.stage]);
  return (
    <ListRow
      leading={<Avatar person={person} size={40} />}
      title={person.name}
      detail={detail}
      trailing={
        <Row gap="tiny">
          <Sparkline trend={trend} color={concern ? "drifting" : "secondary"} />
          <Text variant="rowTitle" style={styles.score}>
            {score ?? 0}
          </Text>
        </Row>
      }
      spokenLabel={`${person.name}, ${detail}. ${describeTrend(trend)}`}
      onPress={() => openReport(person.id)}
    />
  );
}

const styles = StyleSheet.create({
  score: { minWidth: 30, textAlign: "right" },
});
