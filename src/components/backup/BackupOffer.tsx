import { router } from "expo-router";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { putOffBackup } from "@/actions/backup/putOffBackup";
import { shouldOfferBackup } from "@/domain/backup/offer";
import { useDeviceState } from "@/hooks/settings";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

interface Props extends Pick<ViewProps, "style"> {
  /** On an archive's page, when that archive was finished. */
  justFinishedAt?: Date | null;
}

/** A quiet card that suggests a backup. It shows only when one is worth making. */
export function BackupOffer({ justFinishedAt, style }: Props): ReactNode {
  const history = useDeviceState().data;
  const today = useToday();
  const putOff = useAction(putOffBackup);
  if (!history || !shouldOfferBackup(history, today, justFinishedAt)) return null;

  return (
    <Card style={style}>
      <Column gap="none">
        <Text variant="rowTitle">Keep {justFinishedAt ? "this archive" : "your journal"} safe</Text>
        <Text variant="caption">
          {history.lastBackupAt && !justFinishedAt ? "Your latest changes are" : "It is"} only on
          this phone. With a new or lost phone, you will need a backup.
        </Text>
      </Column>
      <Row gap="small" wrap>
        <Button
          label="Save a backup"
          emphasis="quiet"
          grow
          onPress={() => router.navigate("/settings/backup")}
        />
        <Button label="Later" emphasis="quiet" grow onPress={() => putOff()} />
      </Row>
    </Card>
  );
}
