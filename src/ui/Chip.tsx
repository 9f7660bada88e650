import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { themedStyles, useColors } from "@/theme/themed";
import { Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  label: string;
  dot?: ColorName;
  strong?: boolean;
}

export function Chip({ label, dot, strong }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row style={[styles.chip, strong && styles.strong]}>
      {dot && <Dot color={dot} />}
      <Text variant="chip" color={strong ? "onAction" : "secondary"}>
        {label}
      </Text>
    </Row>
  );
}

export function Dot({ color }: { color: ColorName }): ReactNode {
  return <View style={[useStyles().dot, { backgroundColor: useColors()[color] }]} />;
}

const useStyles = themedStyles((colors) => ({
  chip: {
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
  strong: { backgroundColor: colors.action, paddingHorizontal: 8, paddingVertical: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
}));
