import type { ReactNode } from "react";
import type { LongWork } from "@/hooks/backup/useLongWork";
import { useAnnouncement } from "@/ui/announcement";
import { Card } from "@/ui/Card";
import { IconTile } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

/** Says why the work failed, if it did, until it is tried again. */
export function WorkFailure({ work: { failure } }: { work: LongWork }): ReactNode {
  useAnnouncement(failure);
  if (failure === null) return null;
  return (
    <Card>
      <Row>
        <IconTile name="alert-circle-outline" color="danger" />
        <Column grow>
          <Text role="alert">{failure}</Text>
        </Column>
      </Row>
    </Card>
  );
}
