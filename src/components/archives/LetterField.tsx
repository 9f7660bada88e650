import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { type Archive, areSameWords, faultIn, LETTER_LIMIT } from "@/domain/archives";
import { placeholdersFor } from "@/domain/farewellWording";
import { countCharacters, tidyText } from "@/domain/text";
import { formatNumber } from "@/domain/wording";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { radius, space } from "@/theme/metrics";
import { typography } from "@/theme/typography";
import { FieldError } from "@/ui/Field";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { TextBox } from "@/ui/TextField";

// "Saved" waits for a pause in the typing, or it would flicker at each key.
const PAUSE_MS = 500;

interface Props {
  archive: Archive;
  writer: ArchiveWriter;
}

export function LetterField({
  archive,
  writer,
  onCursor,
}: Props & { onCursor: (position: number) => void }): ReactNode {
  const words = useStore(writer.words);
  const length = countCharacters(tidyText(words.letter));
  const fault = faultIn("letter", words.letter);
  return (
    <>
      <TextBox
        label="Letter"
        placeholder={placeholdersFor(words.reason).letter}
        multiline
        // It grows with the letter, and the page around it scrolls.
        scrollEnabled={false}
        value={words.letter}
        isFaulty={Boolean(fault)}
        onChangeText={(letter) => writer.write({ letter })}
        onSelectionChange={({ nativeEvent }) => onCursor(nativeEvent.selection.end)}
        style={styles.paper}
      />
      <Row gap="tiny" wrap style={styles.status}>
        <SaveStatus archive={archive} writer={writer} />
        <Text variant="caption">
          {formatNumber(length)} / {formatNumber(LETTER_LIMIT)}
        </Text>
      </Row>
      {fault && <FieldError message={fault} />}
    </>
  );
}

function SaveStatus({ archive, writer }: Props): ReactNode {
  const words = useStore(writer.words);
  const { status, failure } = useStore(writer.progress);
  const [pausedOn, setPausedOn] = useState(words);

  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(words), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [words]);

  function describe(): string {
    if (failure) return "Not saved";
    if (status === "saving" || words !== pausedOn) return "Saving…";
    if (!archive.finishedAt) return words.letter.trim() === "" ? "" : "Draft saved";
    return areSameWords(words, archive) ? "" : "Edit kept. Done applies it.";
  }

  return <Text variant="caption">{describe()}</Text>;
}

const styles = StyleSheet.create({
  paper: {
    ...typography.letter,
    minHeight: 320,
    paddingHorizontal: space.screen,
    paddingVertical: space.screen,
    borderRadius: radius.card,
    textAlignVertical: "top",
  },
  status: { justifyContent: "space-between" },
});
