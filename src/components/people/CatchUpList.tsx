import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import type { CaughtUp } from "@/actions/people/catchUpWith";
import { belongsInCatchUp } from "@/domain/lastInTouch";
import { tellApart } from "@/domain/namesakes";
import { arrangePeople, type ListedPerson } from "@/domain/peopleList";
import { useCloseScreen } from "@/hooks/navigation";
import { useNow } from "@/state/now";
import { space } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { Footer } from "@/ui/Footer";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { CatchUpCard } from "./CatchUpCard";

export function CatchUpList({ people }: { people: ListedPerson[] }): ReactNode {
  const now = useNow();
  const [answers, setAnswers] = useState<Record<string, CaughtUp | null>>({});
  const labels = useMemo(() => tellApart(people), [people]);
  // Whoever has been answered for keeps their place, so that nothing slides under the finger.
  const asked = people.filter((person) => person.id in answers || belongsInCatchUp(person, now));
  return (
    <>
      <FlashList
        data={arrangePeople(asked, "all", "name")}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => (
          <CatchUpCard
            person={item}
            label={labels.get(item.id)}
            answer={answers[item.id] ?? null}
            onAnswer={(answer) => setAnswers((others) => ({ ...others, [item.id]: answer }))}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={asked.length > 0 ? Question : null}
        ListEmptyComponent={
          <Notice
            icon="checkmark-done-outline"
            title="No one to catch up on"
            message="People show here when they are due, or have no contact yet."
          />
        }
      />
      <Footer>
        <Button label="Done" onPress={useCloseScreen()} />
      </Footer>
    </>
  );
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
