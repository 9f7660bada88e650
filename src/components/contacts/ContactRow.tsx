import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { contactKindLabels, type TimelineContact, warmthLabels } from "@/domain/contacts";
import { listNames } from "@/domain/gatherings";
import { formatShortDate } from "@/domain/wording";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";
import { IconTile } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Quote } from "@/ui/Quote";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { kindIcons } from "./kindIcons";

interface Props {
  contact: TimelineContact;
  /** The last time is quoted whole, so that one glance before a call is enough. */
  isLastTime?: boolean;
}

export function ContactRow({ contact, isLastTime = false }: Props): ReactNode {
  const { id, kind, day, warmth, note, companionNames } = contact;
  const title = `${contactKindLabels[kind]} · ${formatShortDate(day, useToday())}`;
  const company = companionNames.length > 0 && `With ${listNames(companionNames)}`;
  const source = [`Last time · ${title} · ${warmthLabels[warmth]}`, company];
  return (
    <Touchable onPress={() => router.navigate(`/contacts/${id}`)} style={styles.row}>
      {isLastTime && note !== "" ? (
        <Quote words={note} source={source.filter(Boolean).join("\n")} color={`warmth${warmth}`} />
      ) : (
        <Row>
          <IconTile name={kindIcons[kind]} />
          <Column gap="none" grow>
            {isLastTime && <Text variant="caption">Last time</Text>}
            <Text variant="rowTitle">{title}</Text>
            {note !== "" && (
              <Text variant="caption" color="secondary" numberOfLines={3}>
                {note}
              </Text>
            )}
            {company && <Text variant="caption">{company}</Text>}
          </Column>
          <Chip label={warmthLabels[warmth]} dot={`warmth${warmth}`} />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.gap },
});
