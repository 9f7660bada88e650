import { create } from "zustand";
import type { Stage } from "@/domain/people";
import type { PeopleFilter } from "@/domain/peopleList";

export const usePeopleView = create<{ filter: PeopleFilter }>(() => ({ filter: "all" }));

export function filterPeople(filter: PeopleFilter): void {
  usePeopleView.setState({ filter });
}

/** Lifts a filter that could hide someone who was just saved at this stage. */
export function revealStage(stage: Stage): void {
  if (usePeopleView.getState().filter !== stage) filterPeople("all");
}
