import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Tracker } from "@/domain/trackers";
import { useNextTimeItems } from "@/hooks/trackerItems";
import { useTrackers } from "@/hooks/trackers";
import { useLingering } from "@/hooks/useLingering";
import { TextButton } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Loaded } from "../common/Loaded";
import { TrackerCard } from "./TrackerCard";

export function PersonTrackers({ personId }: { personId: string }): ReactNode {
  const create = (): void => router.navigate({ pathname: "/trackers/new", params: { personId } });
  return (
    <Section
      title="Trackers"
      action={<TextButton label="New" spokenLabel="New tracker" onPress={create} />}
    >
      <Loaded query={useTrackers(personId)}>
        {(trackers) =>
          trackers.length === 0 ? (
            <Text variant="caption">Keep a list of what you still want to say or do.</Text>
          ) : (
            <Cards personId={personId} trackers={trackers} />
          )
        }
      </Loaded>
    </Section>
  );
}

function Cards({ personId, trackers }: { personId: string; trackers: Tracker[] }): ReactNode {
  const { shown, hold } = useLingering(trackers);
  const listedAbove = useNextTimeItems(personId).data ?? [];
  return shown.map(({ row, isTicked }) => (
    <TrackerCard
      key={row.id}
      tracker={row}
      isNextListed={listedAbove.some(({ id }) => id === row.nextItem?.id)}
      isTicked={isTicked}
      onTick={hold}
    />
  ));
}
