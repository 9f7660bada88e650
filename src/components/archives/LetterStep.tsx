import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import {
  type Archive,
  areSameWords,
  type FarewellReason,
  LETTER_LIMIT,
  withParagraphs,
} from "@/domain/archives";
import { letterOpening, letterPrompts } from "@/domain/farewellWording";
import { countCharacters, tidyText } from "@/domain/text";
import { counted, formatNumber } from "@/domain/wording";
import { useUnsaidItems } from "@/hooks/archives";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { radius, space } from "@/theme/metrics";
import { typography } from "@/theme/typography";
import { RowCard } from "@/ui/Card";
import { FieldError } from "@/ui/Field";
import { IconTile } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { TextBox } from "@/ui/TextField";
import { UnsaidWords } from "./UnsaidWords";

interface Props {
  archive: Archive;
  writer: ArchiveWriter;
  fault: string | undefined;
}

export function LetterStep({ archive, writer, fault }: Props): ReactNode {
  const { letter, reason } = writer.words;
  const unsaid = useUnsaidItems(archive);
  // Until the user has put it somewhere, the cursor is at the end.
  const cursor = useRef(Infinity);

  function bringIn(paragraphs: string[]): void {
    const result = withParagraphs(letter, cursor.current, paragraphs);
    cursor.current = result.cursor;
    writer.write({ letter: result.letter });
  }

  return (
    <>
      <TextBox
        label="Letter"
        placeholder={letterOpening(reason)}
        multiline
        // It grows with the letter, and the page around it scrolls.
        scrollEnabled={false}
        value={letter}
        isFaulty={Boolean(fault)}
        onChangeText={(typed) => writer.write({ letter: typed })}
        onSelectionChange={({ nativeEvent }) => (cursor.current = nativeEvent.selection.end)}
        style={styles.paper}
      />
      <Row style={styles.status}>
        <Text variant="caption">{statusOf(archive, writer)}</Text>
        <Text variant="caption">
          {formatNumber(countCharacters(tidyText(letter)))} / {formatNumber(LETTER_LIMIT)}
        </Text>
      </Row>
      {fault && <FieldError message={fault} />}
      <Prompt reason={reason} />
      <UnsaidWords items={unsaid} letter={letter} onBringIn={bringIn} />
    </>
  );
}

function statusOf(archive: Archive, { words, failure, isSaving }: ArchiveWriter): string {
  if (failure) return "Not saved";
  if (isSaving) return "Saving…";
  if (archive.finishedAt) return areSameWords(words, archive) ? "" : "Edit kept. Done applies it.";
  return words.letter.trim() === "" ? "" : "Draft saved";
}

function Prompt({ reason }: { reason: FarewellReason }): ReactNode {
  const [turns, setTurns] = useState(0);
  const prompts = letterPrompts[reason];
  return (
    <RowCard>
      <ListRow
        leading={<IconTile name="bulb-outline" />}
        title="If the words won’t come"
        detail={prompts[turns % prompts.length]}
        trailing={
          <IconButton
            icon="refresh-outline"
            label="Another prompt"
            repeats
            look="bare"
            onPress={() => setTurns(turns + 1)}
          />
        }
      />
    </RowCard>
  );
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
