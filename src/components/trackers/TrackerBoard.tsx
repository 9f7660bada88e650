import { router } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { itemStarters, needsStarters, type TrackerWithItems } from "@/domain/trackers";
import { PillButton, TextButton } from "@/ui/Button";
import { Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { type Composer, ItemComposer } from "./ItemComposer";
import { ItemList } from "./ItemList";

/** A tracker's items, with the field that adds to them. */
export function TrackerBoard({ tracker }: { tracker: TrackerWithItems }): ReactNode {
  const composer = useRef<Composer>(null);
  const [addedId, setAddedId] = useState<string>();
  // Above the keyboard there is room for the item that was just added, or for the starters.
  const isAdding = useKeyboardState((keyboard) => keyboard.isVisible) && addedId !== undefined;
  return (
    <>
      <ItemList tracker={tracker} addedId={addedId}>
        {needsStarters(tracker) && !isAdding && (
          <Section title="Need a start?">
            <Row gap="small" wrap>
              {itemStarters[tracker.kind].map((starter) => (
                <PillButton
                  key={starter}
                  label={`${starter}…`}
                  onPress={() => composer.current?.start(starter)}
                />
              ))}
            </Row>
          </Section>
        )}
        {tracker.done < tracker.total && (
          <TextButton
            label="Let go of what is open"
            onPress={() => router.navigate(`/trackers/${tracker.id}/let-go`)}
          />
        )}
      </ItemList>
      <ItemComposer ref={composer} tracker={tracker} onAdded={setAddedId} />
    </>
  );
}
