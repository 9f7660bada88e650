import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/ui/announcement";
import { Card } from "@/ui/Card";
import { revealFirstError, useErrorFrame } from "@/ui/errorReveal";
import { IconTile } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

export function WorkFailure({ message }: { message: string }): ReactNode {
  const frame = useErrorFrame();
  useAnnouncement(message);
  useEffect(() => revealFirstError(), []);
  return (
    <View ref={frame} collapsable={false}>
      <Card>
        <Row>
          <IconTile name="alert-circle-outline" color="danger" />
          <Column grow>
            <Text role="alert">{message}</Text>
          </Column>
        </Row>
      </Card>
    </View>
  );
}
