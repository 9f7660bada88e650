import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import type { CaughtUp } from "@/actions/people/catchUpWith";
import { belongsInCatchUp } from "@/domain/lastInTouch";
import { arrangePeople, type PersonEntry } from "@/domain/peopleList";
import { useCloseScreen } from "@/hooks/navigation";
import { space } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { Footer } from "@/ui/Footer";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { underTitle } from "@/ui/underTitle";
import { CatchUpCard } from "./CatchUpCard";

export function CatchUpList({ people }: { people: PersonEntry[] }): ReactNode {
  const asked = useAsked(people);
  const [answers, setAnswers] = useState<Record<string, CaughtUp | null>>({});
  const noteAnswer = useCallback((personId: string, answer: CaughtUp | null) => {
    setAnswers((others) => ({ ...others, [personId]: answer }));
  }, []);
  return (
    <>
      <FlashList
        data={asked}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => (
          <CatchUpCard person={item} answer={answers[item.id] ?? null} onAnswer={noteAnswer} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        style={underTitle.scroller}
        contentContainerStyle={[underTitle.content, styles.list]}
        ListHeaderComponent={asked.length > 0 ? Question : null}
        ListEmptyComponent={
          <Notice
            icon="checkmark-done-outline"
            title="No one to catch up on"
            message="People show here when they are due, or have no contact yet. For anyone else, log a contact on their page."
          >
            <Button label="Go to People" emphasis="quiet" onPress={() => router.dismissTo("/")} />
          </Notice>
        }
      />
      <Footer>
        <Button label="Done" onPress={useCloseScreen()} />
      </Footer>
    </>
  );
}

/** Settled when the screen opens, so that no card slides under the finger after an answer. */
function useAsked(people: PersonEntry[]): PersonEntry[] {
  const [atFirst] = useState(() => arrangePeople(people.filter(belongsInCatchUp), "all", "name"));
  const byId = new Map(people.map((person) => [person.id, person]));
  return atFirst.flatMap(({ id }) => byId.get(id) ?? []).filter(({ rest }) => rest === null);
}

function Question(): ReactNode {
  return (
    <Text color="secondary" style={styles.question}>
      When were you last in touch? Each answer logs a plain contact, which you can fill in later.
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.screen },
  question: { marginBottom: space.gap },
});
