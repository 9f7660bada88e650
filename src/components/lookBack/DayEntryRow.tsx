import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { contactKindLabels, warmthLabels } from "@/domain/contacts";
import type { DayEntry } from "@/domain/lookBack/lookBack";
import { someNames } from "@/domain/reports/names";
import { space } from "@/theme/metrics";
import { Dot } from "@/ui/Chip";
import { Icon, IconTile } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { kindIcons } from "../contacts/kindIcons";

const NOTE_LINES = 6;

export function DayEntryRow({ id, kind, warmth, note, names }: DayEntry): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(`/contacts/${id}`)} style={styles.row}>
      <Row>
        <IconTile name={kindIcons[kind]} />
        <Column gap="none" grow>
          <Text variant="rowTitle">{someNames(names)}</Text>
          <Row gap="tiny">
            <Dot color={`warmth${warmth}`} />
            <Text variant="caption">
              {warmthLabels[warmth]} · {contactKindLabels[kind]}
            </Text>
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color="caption" />
      </Row>
      {note !== "" && (
        <Text color="secondary" numberOfLines={NOTE_LINES}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.small, paddingVertical: space.gap },
});
