import { router } from "expo-router";
import type { ReactNode } from "react";
import { discardArchiveEdit } from "@/actions/archives/archiveEdits";
import { useAction } from "@/hooks/useAction";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

export const DISCARD_EDIT = {
  verb: "Discard",
  noun: "edit",
  consequence:
    "The archive keeps the words that it had. Changes to dates, moments and photos stay.",
} as const;

export function WaitingEdit({ archiveId }: { archiveId: string }): ReactNode {
  const discard = useAction(discardArchiveEdit);
  const askAndDiscard = useConfirmedDelete({ ...DISCARD_EDIT, action: () => discard(archiveId) });
  return (
    <Card>
      <Column gap="none">
        <Text variant="rowTitle">An edit is waiting</Text>
        <Text variant="caption">Every word of it is kept. It shows here once you tap Done.</Text>
      </Column>
      <Row gap="small" wrap>
        <Button
          label="Continue editing"
          emphasis="quiet"
          grow
          onPress={() => router.navigate(`/archives/${archiveId}/write`)}
        />
        <Button label="Discard" emphasis="danger" grow onPress={askAndDiscard} />
      </Row>
    </Card>
  );
}
