import type { ReactNode } from "react";
import { confirmSuggestion, undoConfirm } from "@/actions/reports/confirmSuggestion";
import { declineSuggestion, undoDecline } from "@/actions/reports/declineSuggestion";
import { stageLabels } from "@/domain/people";
import type { SuggestedMove } from "@/domain/reports/suggestions";
import { useSuggestion } from "@/hooks/reports";
import { useAction } from "@/hooks/useAction";
import { showToast } from "@/state/toast";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

export function SuggestionCard({ person, stage, reason }: SuggestedMove): ReactNode {
  const move = useAction(confirmSuggestion);
  const moveBack = useAction(undoConfirm);
  const putOff = useAction(declineSuggestion);
  const askAgain = useAction(undoDecline);

  async function confirm(): Promise<void> {
    const moved = await move(person.id, stage);
    if (!moved.ok) return;
    showToast(`${person.name} moved to ${stageLabels[stage]}`, {
      label: "Undo",
      onPress: () => moveBack(person.id, moved.value),
    });
  }

  async function decline(): Promise<void> {
    if (!(await putOff(person.id)).ok) return;
    showToast(`No suggestions for ${person.name} for four weeks`, {
      label: "Undo",
      onPress: () => askAgain(person.id),
    });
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
        <Button
          label="Confirm"
          spokenLabel={`Confirm: ${person.name}`}
          icon="checkmark"
          emphasis="quiet"
          grow
          onPress={confirm}
        />
        <Button
          label="Not now"
          spokenLabel={`Not now: ${person.name}`}
          emphasis="quiet"
          grow
          onPress={decline}
        />
      </Row>
    </Card>
  );
}

/** The suggestion for one person, if there is one. */
export function PersonSuggestion({ personId }: { personId: string }): ReactNode {
  const suggestion = useSuggestion(personId).data;
  return suggestion && <SuggestionCard {...suggestion} />;
}
