import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Layout";

interface Props {
  archiveId: string;
  continueLabel: string;
  onDiscard: () => unknown;
}

/** The two ways on from writing that was left half way. */
export function ContinueOrDiscard({ archiveId, continueLabel, onDiscard }: Props): ReactNode {
  return (
    <Row gap="small" wrap>
      <Button
        label={continueLabel}
        emphasis="quiet"
        grow
        onPress={() => router.navigate(`/archives/${archiveId}/write`)}
      />
      <Button label="Discard" emphasis="danger" grow onPress={onDiscard} />
    </Row>
  );
}
