import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { addItems } from "@/actions/trackers/addItems";
import { itemLinesSchema } from "@/domain/itemLines";
import { itemStarters, type TrackerKind, type TrackerWithItems } from "@/domain/trackers";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { radius } from "@/theme/metrics";
import { PillButton } from "@/ui/Button";
import { FieldError } from "@/ui/Field";
import { Footer } from "@/ui/Footer";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { TextBox } from "@/ui/TextField";
import { ItemList } from "./ItemList";

const placeholders: Record<TrackerKind, string> = {
  words: "Something you want to say",
  experiences: "Something to do together",
};

const asLines = (...texts: string[]): string => texts.filter((text) => text.trim()).join("\n");

/** A tracker's items, with the field that adds to them. */
export function TrackerBoard({ tracker }: { tracker: TrackerWithItems }): ReactNode {
  const append = useAction(addItems);
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState("");
  const starters = itemStarters[tracker.kind];
  const isBlank = typed.trim() === "";
  const hasOwnWords = !isBlank && !starters.includes(typed.trim());
  const fault = isBlank ? undefined : itemLinesSchema.safeParse(typed).error?.issues[0]?.message;
  const canAdd = !isBlank && !fault;
  useDiscardGuard(hasOwnWords);

  async function add(): Promise<void> {
    if (!canAdd) return;
    // Cleared at once, because the next item may be typed before this one is saved.
    setTyped("");
    if (!(await append(tracker.id, typed)).ok) setTyped((since) => asLines(typed, since));
  }

  function start(starter: string): void {
    setTyped(asLines(hasOwnWords ? typed : "", `${starter} `));
    input.current?.focus();
  }

  return (
    <>
      <ItemList tracker={tracker}>
        <Section title="Need a start?">
          <Row gap="small" wrap>
            {starters.map((starter) => (
              <PillButton key={starter} label={`${starter}…`} onPress={() => start(starter)} />
            ))}
          </Row>
        </Section>
      </ItemList>
      <Footer>
        {fault && <FieldError message={fault} />}
        <Row gap="small">
          <TextBox
            ref={input}
            label="New item"
            placeholder={placeholders[tracker.kind]}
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
          <IconButton
            icon="arrow-up"
            label="Add item"
            look="primary"
            disabled={!canAdd}
            onPress={add}
          />
        </Row>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, maxHeight: 140, borderRadius: radius.card },
});
