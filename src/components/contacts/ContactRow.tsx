import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type TimelineContact, warmthLabels } from "@/domain/contacts";
import { companyLine, contactTitle } from "@/domain/contactWording";
import { lastCountedDay } from "@/domain/days";
import { tidyLine } from "@/domain/text";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";
import { IconTile } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Quote } from "@/ui/Quote";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { kindIcons } from "./kindIcons";

const BRIEF_LINES = 3;

interface Props {
  contact: TimelineContact;
  overline?: string;
  /** Shows only the start of a long note. */
  isBrief?: boolean;
}

export function ContactRow({ contact, overline, isBrief = false }: Props): ReactNode {
  const today = useToday();
  const { kind, day, warmth, note } = contact;
  const company = companyLine(contact);
  return (
    <Touchable onPress={() => open(contact)} style={styles.row}>
      <Row style={styles.fromTop}>
        <IconTile name={kindIcons[kind]} />
        <Column gap="none" grow>
          <Row gap="tiny" wrap style={styles.heading}>
            <Column gap="none" style={styles.title}>
              {overline && <Text variant="caption">{overline}</Text>}
              <Text variant="rowTitle">{contactTitle(contact, today)}</Text>
            </Column>
            <Chip label={warmthLabels[warmth]} dot={`warmth${warmth}`} />
          </Row>
          {note !== "" && (
            <Text color="secondary" numberOfLines={isBrief ? BRIEF_LINES : undefined}>
              {isBrief ? tidyLine(note) : note}
            </Text>
          )}
          {company && <Text variant="caption">{company}</Text>}
          {day > lastCountedDay(today) && (
            <Text variant="caption">This date is still ahead, so it does not count yet.</Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

/** Quotes the note whole, so that one glance before a call is enough. */
export function LastTimeRow({ contact }: { contact: TimelineContact }): ReactNode {
  const today = useToday();
  const { warmth, note } = contact;
  if (note === "") return <ContactRow contact={contact} overline="Last time" />;

  const when = `Last time · ${contactTitle(contact, today)} · ${warmthLabels[warmth]}`;
  const source = [when, companyLine(contact)].filter(Boolean).join("\n");
  return (
    <Touchable onPress={() => open(contact)} style={styles.row}>
      <Quote words={note} source={source} color={`warmth${warmth}`} />
    </Touchable>
  );
}

function open({ id }: TimelineContact): void {
  router.navigate(`/contacts/${id}`);
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.gap },
  fromTop: { alignItems: "flex-start" },
  // As tall as the icon beside it.
  heading: { minHeight: 36, alignContent: "center", justifyContent: "space-between" },
  title: { flexShrink: 1 },
});
