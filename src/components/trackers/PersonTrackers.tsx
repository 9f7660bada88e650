import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTrackers } from "@/hooks/trackers";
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
            <Text variant="caption">Keep a list of what you still want to say or do together.</Text>
          ) : (
            trackers.map((tracker) => <TrackerCard key={tracker.id} tracker={tracker} />)
          )
        }
      </Loaded>
    </Section>
  );
}
