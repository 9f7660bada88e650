import { create } from "zustand";
import type { PeopleOrder, StageFilter } from "@/domain/peopleList";

interface PeopleView {
  filter: StageFilter;
  order: PeopleOrder;
}

export const usePeopleView = create<PeopleView>(() => ({ filter: "all", order: "name" }));

export function filterPeople(filter: StageFilter): void {
  usePeopleView.setState({ filter });
}

export function orderPeople(order: PeopleOrder): void {
  usePeopleView.setState({ order });
}
