import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Face } from "@/domain/reports/bond";
import type { Standing } from "@/domain/reports/standing";
import { describeTrend } from "@/domain/reports/trend";
import { useHasRoom } from "@/hooks/useHasRoom";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { Avatar } from "../people/Avatar";
import { Sparkline } from "./Sparkline";

/** On a narrower screen, or with larger text, the name needs the sparkline's room. */
const SPARKLINE_FROM_WIDTH = 340;

export function openReport(personId: string): void {
  router.navigate(`/people/${personId}/report`);
}

export function StandingRow({ standing }: { standing: Standing }): ReactNode {
  const { person, status, concern, trend, score } = standing;
  const showsSparkline = useHasRoom(SPARKLINE_FROM_WIDTH);
  return (
    <ListRow
      leading={<Avatar person={person} size={40} />}
      title={person.name}
      detail={status}
      trailing={
        score !== null && (
          <Row gap="tiny">
            {showsSparkline && (
              <Sparkline trend={trend} color={concern ? "drifting" : "secondary"} />
            )}
            <Text variant="rowTitle" style={styles.score}>
              {score}
            </Text>
          </Row>
        )
      }
      spokenLabel={`${person.name}, ${status}. ${describeTrend(trend)}`}
      onPress={() => openReport(person.id)}
    />
  );
}

/** One of the people behind a pattern. */
export function EvidenceRow({ person, detail }: { person: Face; detail: string }): ReactNode {
  return (
    <ListRow
      leading={<Avatar person={person} size={40} />}
      title={person.name}
      detail={detail}
      trailing={<Icon name="chevron-forward" size={18} color="caption" />}
      onPress={() => openReport(person.id)}
    />
  );
}

const styles = StyleSheet.create({
  score: { minWidth: 30, textAlign: "right" },
});
