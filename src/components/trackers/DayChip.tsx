import type { ReactNode } from "react";
import { radius, space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

export function DayChip({ label }: { label: string }): ReactNode {
  return (
    <Row gap="tiny" style={useStyles().chip}>
      <Icon name="calendar-outline" size={14} color="secondary" />
      <Text variant="chip" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: space.tiny,
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
}));
