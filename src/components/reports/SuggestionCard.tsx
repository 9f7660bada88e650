import type { ReactNode } from "react";
import { changeStage } from "@/actions/people/changeStage";
import { declineSuggestion } from "@/actions/reports/declineSuggestion";
import { stageLabels } from "@/domain/people";
import type { Suggestion } from "@/domain/reports/suggestions";
import { usePersonReport } from "@/hooks/reports";
import { useAction } from "@/hooks/useAction";
import { showToast } from "@/state/toast";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

interface Props extends Suggestion {
  person: { id: string; name: string };
}

export function SuggestionCard({ person, stage, reason }: Props): ReactNode {
  const saveChange = useAction(changeStage);
  const decline = useAction(declineSuggestion);

  async function confirm(): Promise<void> {
    if ((await saveChange(person.id, stage)).ok) showToast(`Moved to ${stageLabels[stage]}`);
  }

  return (
    <Card>
      <Column gap="none">
        <Text variant="rowTitle">
          Move {person.name} to {stageLabels[stage]}?
        </Text>
        <Text variant="caption">{reason}</Text>
      </Column>
      <Row gap="small" wrap>
        <Button label="Confirm" icon="checkmark" emphasis="quiet" grow onPress={confirm} />
        <Button label="Not now" emphasis="quiet" grow onPress={() => decline(person.id)} />
      </Row>
    </Card>
  );
}

/** The suggestion for one person, if there is one. */
export function PersonSuggestion({ personId }: { personId: string }): ReactNode {
  const report = usePersonReport(personId).data;
  return report?.suggestion && <SuggestionCard {...report.suggestion} person={report.person} />;
}
