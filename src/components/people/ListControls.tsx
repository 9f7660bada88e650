import { type ReactNode, useState } from "react";
import { orderPeople } from "@/actions/people/orderPeople";
import { stageLabels } from "@/domain/people";
import { type PeopleOrder, peopleOrderLabels } from "@/domain/peopleList";
import { formatNumber } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { filterPeople, usePeopleView } from "@/state/peopleView";
import { Card } from "@/ui/Card";
import { ChoicePill } from "@/ui/ChoicePill";
import { Column, Row } from "@/ui/Layout";
import { optionsOf } from "@/ui/options";
import { PillChoices } from "@/ui/PillChoices";

const stageFilterLabels = { all: "All stages", ...stageLabels };
const sortedByLabels: Record<PeopleOrder, string> = {
  name: "Sort by name",
  lastContact: "Last contact",
  score: "Sort by score",
};

type Menu = "stage" | "order";

interface Props {
  order: PeopleOrder;
  dueCount: number;
}

/** The filter and the order. Each opens its choices beneath, where they wrap and can all be read. */
export function ListControls({ order, dueCount }: Props): ReactNode {
  const { filter } = usePeopleView();
  const saveOrder = useAction(orderPeople);
  const [openMenu, setOpenMenu] = useState<Menu | null>(null);
  const stage = filter === "due" ? "all" : filter;

  function opening(menu: Menu): { icon: "chevron-up" | "chevron-down"; onPress: () => void } {
    const isOpen = openMenu === menu;
    return {
      icon: isOpen ? "chevron-up" : "chevron-down",
      onPress: () => setOpenMenu(isOpen ? null : menu),
    };
  }

  function closingMenu<Value>(choose: (value: Value) => unknown): (value: Value) => unknown {
    return (value) => {
      setOpenMenu(null);
      return choose(value);
    };
  }

  return (
    <Column gap="small">
      <Row gap="tiny" wrap>
        <ChoicePill
          label={stageFilterLabels[stage]}
          spokenLabel={`Filter: ${stageFilterLabels[stage]}`}
          isChosen={stage !== "all"}
          {...opening("stage")}
        />
        <ChoicePill
          label={sortedByLabels[order]}
          spokenLabel={`Sort by ${peopleOrderLabels[order].toLowerCase()}`}
          {...opening("order")}
        />
        {(dueCount > 0 || filter === "due") && (
          <ChoicePill
            role="checkbox"
            label={`Due · ${formatNumber(dueCount)}`}
            isChosen={filter === "due"}
            onPress={() => filterPeople(filter === "due" ? "all" : "due")}
          />
        )}
      </Row>
      {openMenu !== null && (
        <Card>
          {openMenu === "stage" ? (
            <PillChoices
              label="Stage"
              options={optionsOf(stageFilterLabels)}
              value={stage}
              onChange={closingMenu(filterPeople)}
            />
          ) : (
            <PillChoices
              label="Sort by"
              options={optionsOf(peopleOrderLabels)}
              value={order}
              onChange={closingMenu(saveOrder)}
            />
          )}
        </Card>
      )}
    </Column>
  );
}
