import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Contact } from "@/domain/contacts";
import { yearOf } from "@/domain/days";
import { useTimeline } from "@/hooks/contacts";
import { space } from "@/theme/metrics";
import { CardSlice, RowCard } from "@/ui/Card";
import { SectionHeading } from "@/ui/Section";
import { underTitle } from "@/ui/underTitle";
import { Loaded } from "../common/Loaded";
import { ContactRow } from "./ContactRow";
import { NoContacts } from "./NoContacts";

/** Every contact with a person, in one card for each year, read as the user scrolls. */
export function FullTimeline({ personId }: { personId: string }): ReactNode {
  const timeline = useTimeline(personId);
  const paddingBottom = useSafeAreaInsets().bottom + space.screen;
  return (
    <Loaded query={timeline}>
      {(contacts) => (
        <FlashList
          data={contacts}
          keyExtractor={(contact) => contact.id}
          renderItem={({ item, index }) => {
            const opensYear = !isSameYear(item, contacts[index - 1]);
            return (
              <>
                {opensYear && <SectionHeading title={String(yearOf(item.day))} />}
                <CardSlice isFirst={opensYear} isLast={!isSameYear(item, contacts[index + 1])}>
                  <ContactRow contact={item} />
                </CardSlice>
              </>
            );
          }}
          onEndReached={timeline.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          style={underTitle.scroller}
          contentContainerStyle={[
            underTitle.content,
            { paddingHorizontal: space.screen, paddingBottom },
          ]}
          ListEmptyComponent={
            <RowCard>
              <NoContacts />
            </RowCard>
          }
        />
      )}
    </Loaded>
  );
}

function isSameYear(contact: Contact, neighbor: Contact | undefined): boolean {
  return neighbor !== undefined && yearOf(neighbor.day) === yearOf(contact.day);
}
