import { type ReactNode, type Ref, useEffect, useImperativeHandle } from "react";
import { StyleSheet } from "react-native";
import type { TrackerItem, TrackerKind } from "@/domain/trackers";
import { usePrivateNote } from "@/hooks/usePrivateNote";
import { TextButton } from "@/ui/Button";
import { Field } from "@/ui/Field";
import { TextBox } from "@/ui/TextField";

const placeholders: Record<TrackerKind, string> = {
  words: "Work out how to say it",
  experiences: "Where, when, and what it would take",
};

export interface NoteEditor {
  /** Waits for the last keystroke to be saved. Says whether the note is saved and within its limit. */
  settle: () => Promise<boolean>;
}

interface Props {
  ref: Ref<NoteEditor>;
  item: TrackerItem;
  kind: TrackerKind;
  /** Hears whether leaving now would lose something. */
  onUnsaved: (isUnsaved: boolean) => void;
}

export function PrivateNoteField({ ref, item, kind, onUnsaved }: Props): ReactNode {
  const { text, excess, failure, status, write, flush } = usePrivateNote(item);
  useImperativeHandle(ref, () => ({ settle: async () => (await flush()) && !excess }));
  useEffect(() => {
    if (status !== "saving") onUnsaved(status === "failed");
  }, [status, onUnsaved]);

  const error = failure ?? (excess && `${excess} All of it is kept until you shorten it.`);
  return (
    <>
      <Field label="Private note" hint="It saves as you type, and only you see it." error={error}>
        <TextBox
          label="Private note"
          placeholder={placeholders[kind]}
          value={text}
          onChangeText={write}
          isFaulty={Boolean(error)}
          multiline
          style={styles.note}
        />
      </Field>
      {failure !== null && <TextButton label="Try again" onPress={flush} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 140, textAlignVertical: "top" },
});
