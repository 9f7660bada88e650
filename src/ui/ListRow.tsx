import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/theme/colors";
import { space } from "@/theme/metrics";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  titleColor?: ColorName | undefined;
  detail?: string | undefined;
  detailLines?: number | undefined;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: (() => unknown) | undefined;
  spokenLabel?: string;
}

/** A row of a `RowCard`. */
export function ListRow({
  title,
  titleColor,
  detail,
  detailLines,
  leading,
  trailing,
  onPress,
  spokenLabel,
}: Props): ReactNode {
  const content = (
    <Row style={styles.row}>
      {leading}
      <Column gap="none" grow>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={detailLines}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} aria-label={spokenLabel}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.gap },
});
