import type { ReactNode } from "react";
import { discardArchiveEdit } from "@/actions/archives/archiveEdits";
import { useAction } from "@/hooks/useAction";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { Card } from "@/ui/Card";
import { Column } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { ContinueOrDiscard } from "./ContinueOrDiscard";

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
      <ContinueOrDiscard
        archiveId={archiveId}
        continueLabel="Continue editing"
        onDiscard={askAndDiscard}
      />
    </Card>
  );
}
