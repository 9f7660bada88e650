import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type Contact, type ContactKind, contactKindLabels, warmthLabels } from "@/domain/contacts";
import { formatShortDate } from "@/domain/wording";
import { useTimeline } from "@/hooks/contacts";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { Card, CardSlice } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { type IconName, IconTile } from "@/ui/Icon";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { SectionHeading } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Loaded } from "../common/Loaded";

const kindIcons: Record<ContactKind, IconName> = {
  call: "call-outline",
  message: "chatbubble-outline",
  visit: "cafe-outline",
  letter: "mail-outline",
  other: "sparkles-outline",
};

interface Props {
  personId: string;
  /** The rest of the person's page, which scrolls above the timeline. */
  children: ReactNode;
}

export function Timeline({ personId, children }: Props): ReactNode {
  const timeline = useTimeline(personId);
  const contacts = timeline.data ?? [];
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      data={contacts}
      keyExtractor={(contact) => contact.id}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === contacts.length - 1}>
          <ContactRow contact={item} />
        </CardSlice>
      )}
      onEndReached={timeline.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: space.screen,
        paddingBottom: bottom + space.screen,
      }}
      ListHeaderComponent={
        <Column gap="tiny">
          <Column>{children}</Column>
          <SectionHeading title="Timeline" />
        </Column>
      }
      ListFooterComponent={
        <Loaded query={timeline}>
          {({ length }) =>
            length === 0 && (
              <Card>
                <Text color="secondary">
                  Calls, messages and visits that you log will gather here.
                </Text>
              </Card>
            )
          }
        </Loaded>
      }
    />
  );
}

function ContactRow({ contact }: { contact: Contact }): ReactNode {
  const date = formatShortDate(contact.day, useToday());
  return (
    <ListRow
      leading={<IconTile name={kindIcons[contact.kind]} />}
      title={`${contactKindLabels[contact.kind]} · ${date}`}
      detail={contact.note}
      detailLines={3}
      trailing={<Chip label={`${contact.warmth} ${warmthLabels[contact.warmth]}`} />}
      onPress={() => router.navigate(`/contacts/${contact.id}`)}
    />
  );
}
