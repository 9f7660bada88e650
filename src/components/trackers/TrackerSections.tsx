import { type ReactElement, type ReactNode, useState } from "react";
import type {
  Tracker,
  TrackerCount,
  TrackerKind,
  TrackerStatus,
  WaitingItem,
} from "@/domain/trackers";
import { useLingering } from "@/hooks/useLingering";
import { type ListSection, SectionedList } from "@/ui/SectionedList";
import { RestFold } from "../common/RestFold";
import { TrackerCard } from "./TrackerCard";
import { WaitingRow } from "./WaitingRow";

interface Props {
  header: ReactElement;
  /** Shows only this kind. */
  kind: TrackerKind | undefined;
  comingUp: WaitingItem[];
  /** Those read so far. */
  trackers: Tracker[];
  counts: TrackerCount[];
  onEndReached: () => void;
}

export function TrackerSections({ kind, comingUp, trackers, counts, ...list }: Props): ReactNode {
  const items = useLingering(comingUp);
  const cards = useLingering(trackers);
  const [showsAtRest, setShowsAtRest] = useState(false);
  const comingIds = new Set(comingUp.map(({ id }) => id));
  const isShown = (one: { kind: TrackerKind }): boolean => kind === undefined || one.kind === kind;

  const itemRows = items.shown
    .filter(({ row }) => isShown(row))
    .map(({ row, isTicked }) => (
      <WaitingRow key={row.id} item={row} showsPerson isTicked={isTicked} onTick={items.hold} />
    ));

  const cardsWhere = (belongs: (tracker: Tracker) => boolean): ReactElement[] =>
    cards.shown
      .filter(({ row }) => isShown(row) && belongs(row))
      .map(({ row, isTicked }) => (
        <TrackerCard
          key={row.id}
          tracker={row}
          showsPerson
          isNextListed={row.nextItem !== null && comingIds.has(row.nextItem.id)}
          isTicked={isTicked}
          onTick={cards.hold}
        />
      ));

  const sectionOf = (title: string, status: TrackerStatus): ListSection => ({
    title,
    count: counts
      .filter(isShown)
      .reduce((sum, count) => sum + (count.status === status ? count.trackers : 0), 0),
    rows: cardsWhere((tracker) => !tracker.isAtRest && tracker.status === status),
  });

  const resting = cardsWhere(({ isAtRest }) => isAtRest);
  const fold = (
    <RestFold
      key="fold"
      noun="trackers"
      detail="Kept as you left them"
      isOpen={showsAtRest}
      onChange={setShowsAtRest}
    />
  );
  const restRows = showsAtRest ? [fold, ...resting] : [fold];

  return (
    <SectionedList
      {...list}
      sections={[
        { title: "Coming up", rows: itemRows, joined: true, foldAfter: 4 },
        sectionOf("In progress", "inProgress"),
        sectionOf("Complete", "complete"),
        sectionOf("Closed", "closed"),
        { title: "At rest", count: null, rows: resting.length > 0 ? restRows : [] },
      ]}
    />
  );
}
