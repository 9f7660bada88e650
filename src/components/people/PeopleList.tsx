import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { belongsInCatchUp } from "@/domain/lastInTouch";
import {
  arrangePeople,
  type PersonEntry,
  type PeopleFilter,
  type PeopleOrder,
} from "@/domain/peopleList";
import { counted } from "@/domain/wording";
import { filterPeople, usePeopleView } from "@/state/peopleView";
import { space } from "@/theme/metrics";
import { Button, TextButton } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { SectionHeading } from "@/ui/Section";
import { useTabPadding } from "@/ui/tabSpace";
import { underTitle } from "@/ui/underTitle";
import { BackupOffer } from "../backup/BackupOffer";
import { BirthdayOffer } from "./BirthdayOffer";
import { ListControls } from "./ListControls";
import { PersonRow } from "./PersonRow";

interface Props {
  people: PersonEntry[];
  order: PeopleOrder;
}

export function PeopleList({ people, order }: Props): ReactNode {
  const { filter } = usePeopleView();
  const due = useMemo(() => people.filter(({ isDue }) => isDue), [people]);
  const shown = useMemo(
    () =>
      filter === "due" ? arrangePeople(due, "all", order) : arrangePeople(people, filter, order),
    [people, due, filter, order],
  );
  const hasBirthday = people.some(({ birthday, rest }) => birthday !== null && rest === null);
  const canCatchUp = people.some(belongsInCatchUp);
  return (
    <FlashList
      // Saving the first birthday returns to the top, where notices are offered.
      key={String(hasBirthday)}
      data={shown}
      keyExtractor={(person) => person.id}
      renderItem={({ item }) => <PersonRow person={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      style={underTitle.scroller}
      contentContainerStyle={[underTitle.content, useTabPadding()]}
      ListHeaderComponent={
        <>
          <ListControls order={order} dueCount={due.length} />
          {hasBirthday && <BirthdayOffer style={styles.offer} />}
          <BackupOffer style={styles.offer} />
          <SectionHeading
            title={counted(shown.length, "person", "people")}
            action={
              canCatchUp && (
                <TextButton label="Catch up" onPress={() => router.navigate("/catch-up")} />
              )
            }
          />
        </>
      }
      ListEmptyComponent={<NoMatches filter={filter} />}
    />
  );
}

function NoMatches({ filter }: { filter: PeopleFilter }): ReactNode {
  const words =
    filter === "due"
      ? { title: "No one is due", message: "People show here once their reminder has come." }
      : { title: "No one at this stage", message: "You can change someone’s stage on their page." };
  return (
    <Notice icon="people-outline" {...words}>
      <Button label="Show everyone" emphasis="quiet" onPress={() => filterPeople("all")} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  offer: { marginTop: space.gap },
});
