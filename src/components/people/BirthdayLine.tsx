import type { ReactNode } from "react";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

export function BirthdayLine({ text }: { text: string }): ReactNode {
  return (
    <Row gap="tiny">
      <Icon name="gift-outline" size={16} />
      <Text variant="chip">{text}</Text>
    </Row>
  );
}
