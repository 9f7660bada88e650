import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { type Archive, type FarewellReason, LETTER_LIMIT, withParagraphs } from "@/domain/archives";
import { letterPrompts } from "@/domain/farewellWording";
import { countCharacters, tidyText } from "@/domain/text";
import { counted, formatNumber } from "@/domain/wording";
import { useUnsaidWords } from "@/hooks/trackerItems";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { radius, space } from "@/theme/metrics";
import { typography } from "@/theme/typography";
import { RowCard } from "@/ui/Card";
import { FieldError } from "@/ui/Field";
import { Icon, IconTile } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { TextBox } from "@/ui/TextField";

interface Props {
  archive: Archive;
  writer: ArchiveWriter;
  fault: string | undefined;
}

export function LetterStep({ archive, writer, fault }: Props): ReactNode {
  const { letter, reason } = writer.words;
  const saved = archive.finishedAt ? "Saved as you type" : "Draft saved";
  return (
    <>
      <TextBox
        label="Letter"
        placeholder="Dear…"
        multiline
        // It grows with the letter, and the page around it scrolls.
        scrollEnabled={false}
        value={letter}
        isFaulty={Boolean(fault)}
        onChangeText={(typed) => writer.write({ letter: typed })}
        style={styles.paper}
      />
      <Row style={styles.status}>
        <Text variant="caption">{writer.failure ? "Not saved" : saved}</Text>
        <Text variant="caption">
          {formatNumber(countCharacters(tidyText(letter)))} / {formatNumber(LETTER_LIMIT)}
        </Text>
      </Row>
      {fault && <FieldError message={fault} />}
      <Prompt reason={reason} />
      {archive.personId !== null && (
        <UnsaidWordsOffer personId={archive.personId} writer={writer} />
      )}
    </>
  );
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
            look="bare"
            onPress={() => setTurns(turns + 1)}
          />
        }
      />
    </RowCard>
  );
}

function UnsaidWordsOffer({
  personId,
  writer,
}: {
  personId: string;
  writer: ArchiveWriter;
}): ReactNode {
  const { letter } = writer.words;
  const unsaid = (useUnsaidWords(personId).data ?? []).filter((text) => !letter.includes(text));
  if (unsaid.length === 0) return null;
  return (
    <RowCard>
      <ListRow
        leading={<IconTile name="chatbox-ellipses-outline" />}
        title="Bring in your unsaid words"
        detail={`${counted(unsaid.length, "thing")} from your trackers, added to the end of the letter`}
        trailing={<Icon name="add" color="secondary" />}
        onPress={() => writer.write({ letter: withParagraphs(letter, unsaid) })}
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
