import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { addItems } from "@/actions/trackers/addItems";
import { findLackOfRoom, itemLinesSchema, saysSomething } from "@/domain/itemLines";
import { itemStarters, type Tracker, type TrackerKind } from "@/domain/trackers";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { radius } from "@/theme/metrics";
import { FieldError } from "@/ui/Field";
import { Footer } from "@/ui/Footer";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { TextBox } from "@/ui/TextField";

const placeholders: Record<TrackerKind, string> = {
  words: "Something you want to say",
  experiences: "Something to do together",
};

const asLines = (...texts: string[]): string => texts.filter((text) => text.trim()).join("\n");

export interface Composer {
  /** Begins a new line with these words. */
  start: (starter: string) => void;
}

interface Props {
  ref: Ref<Composer>;
  tracker: Tracker;
  onAdded: (lastId: string | undefined) => void;
}

function findFault(tracker: Tracker, typed: string): string | undefined {
  const { data, error } = itemLinesSchema.safeParse(typed);
  return data ? findLackOfRoom(tracker, data.length) : error.issues[0]?.message;
}

/** The field that adds items. It holds what is typed, so a keystroke draws nothing else. */
export function ItemComposer({ ref, tracker, onAdded }: Props): ReactNode {
  const append = useAction(addItems);
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState("");
  const isBlank = !saysSomething(typed);
  const hasOwnWords = !isBlank && !itemStarters[tracker.kind].includes(typed.trim());
  const fault = isBlank ? undefined : findFault(tracker, typed);
  const canAdd = !isBlank && !fault;
  useDiscardGuard(hasOwnWords);

  useImperativeHandle(ref, () => ({
    start(starter) {
      setTyped(asLines(hasOwnWords ? typed : "", `${starter} `));
      input.current?.focus();
    },
  }));

  async function add(): Promise<void> {
    if (!canAdd) return;
    // Cleared at once, because the next item may be typed before this one is saved.
    setTyped("");
    const outcome = await append(tracker.id, typed);
    if (outcome.ok) onAdded(outcome.value.at(-1));
    else setTyped((since) => asLines(typed, since));
  }

  return (
    <Footer>
      {fault && <FieldError message={fault} />}
      <Row gap="small">
        <Column gap="tiny" grow>
          <TextBox
            ref={input}
            label="New item"
            placeholder={tracker.isAtRest ? "Something to add" : placeholders[tracker.kind]}
            value={typed}
            onChangeText={setTyped}
            isFaulty={Boolean(fault)}
            // A one-line input would run pasted lines together.
            multiline
            submitBehavior="submit"
            enterKeyHint="next"
            onSubmitEditing={() => void add()}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          label="Add item"
          look="primary"
          disabled={!canAdd}
          onPress={add}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 140, borderRadius: radius.card },
});
