import { type ReactNode, useRef, useState } from "react";
import { useStore } from "zustand";
import { type Archive, type FarewellReason, withParagraphs } from "@/domain/archives";
import { letterPrompts } from "@/domain/farewellWording";
import { useUnsaidItems } from "@/hooks/archives";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { RowCard } from "@/ui/Card";
import { IconTile } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { LetterField } from "./LetterField";
import { UnsaidWords } from "./UnsaidWords";

interface Props {
  archive: Archive;
  writer: ArchiveWriter;
}

export function LetterStep({ archive, writer }: Props): ReactNode {
  const reason = useStore(writer.words, (words) => words.reason);
  const unsaid = useUnsaidItems(archive);
  // Until the user has put it somewhere, the cursor is at the end.
  const cursor = useRef(Infinity);

  function bringIn(paragraphs: string[]): void {
    const result = withParagraphs(writer.words.getState().letter, cursor.current, paragraphs);
    cursor.current = result.cursor;
    writer.write({ letter: result.letter });
  }

  return (
    <>
      <LetterField
        archive={archive}
        writer={writer}
        onCursor={(position) => (cursor.current = position)}
      />
      <UnsaidWords items={unsaid} writer={writer} onBringIn={bringIn} />
      <Prompt reason={reason} />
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
            repeats
            look="bare"
            onPress={() => setTurns(turns + 1)}
          />
        }
      />
    </RowCard>
  );
}
