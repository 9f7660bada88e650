import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { stageLabels } from "@/domain/people";
import { arrangePeople, type ListedPerson, peopleOrderLabels } from "@/domain/peopleList";
import { filterPeople, orderPeople, usePeopleView } from "@/state/peopleView";
import { space } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { Column } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { optionsOf } from "@/ui/options";
import { Segments } from "@/ui/Segments";
import { useTabPadding } from "@/ui/tabSpace";
import { PersonRow } from "./PersonRow";

const FILTERS = optionsOf({ all: "All", ...stageLabels });
const ORDERS = optionsOf(peopleOrderLabels);

interface Props {
  people: ListedPerson[];
  showsSorting: boolean;
}

export function PeopleList({ people, showsSorting }: Props): ReactNode {
  const { filter, order } = usePeopleView();
  const shown = useMemo(() => arrangePeople(people, filter, order), [people, filter, order]);
  return (
    <>
      <Column gap="small" style={styles.controls}>
        {showsSorting && (
          <Segments label="Sort by" options={ORDERS} value={order} onChange={orderPeople} />
        )}
        <Segments label="Stage" options={FILTERS} value={filter} onChange={filterPeople} />
      </Column>
      <FlashList
        // A new filter or order starts again from the top.
        key={`${filter} ${order}`}
        data={shown}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => <PersonRow person={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useTabPadding()}
        ListEmptyComponent={
          <Notice
            icon="people-outline"
            title="No one at this stage"
            message="You can change someone’s stage on their page."
          >
            <Button label="Show everyone" emphasis="quiet" onPress={() => filterPeople("all")} />
          </Notice>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.screen, paddingBottom: space.gap },
});
