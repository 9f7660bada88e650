import { type ReactNode, useState } from "react";
import type { KeptItem } from "@/domain/archiveSnapshots";
import { counted } from "@/domain/wording";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Icon, IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Folded } from "./Folded";
import { TickRow } from "./TickRow";

const SHOWN_AT_FIRST = 12;

interface Props {
  items: KeptItem[];
  letter: string;
  onBringIn: (paragraphs: string[]) => void;
}

export function UnsaidWords({ items, letter, onBringIn }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function bringIn(paragraphs: string[]): void {
    setIsOpen(false);
    onBringIn(paragraphs);
  }

  if (items.length === 0) return null;
  return (
    <>
      <RowCard>
        <ListRow
          leading={<IconTile name="chatbox-ellipses-outline" />}
          title="Bring in your unsaid words"
          detail={`${counted(items.length, "thing")} from your trackers. What you choose goes in at the cursor.`}
          trailing={<Icon name={isOpen ? "chevron-up" : "chevron-down"} color="secondary" />}
          onPress={() => setIsOpen(!isOpen)}
        />
      </RowCard>
      {isOpen && <Chooser items={items} letter={letter} onBringIn={bringIn} />}
    </>
  );
}

function Chooser({ items, letter, onBringIn }: Props): ReactNode {
  const [ticks, setTicks] = useState<Record<number, boolean>>({});
  const chosen = items.filter((_, index) => ticks[index]).map(({ text }) => text);
  const lines = new Set(letter.split("\n"));
  return (
    <>
      <Folded all={items} atFirst={SHOWN_AT_FIRST}>
        {(shown) => (
          <RowCard>
            {shown.map(({ text, trackerTitle }, index) => (
              <TickRow
                key={index}
                words={text}
                source={lines.has(text) ? "Already in the letter" : trackerTitle}
                isChosen={ticks[index] ?? false}
                onChange={(isChosen) => setTicks({ ...ticks, [index]: isChosen })}
              />
            ))}
          </RowCard>
        )}
      </Folded>
      <Button
        label="Add to the letter"
        emphasis="quiet"
        icon="add"
        disabled={chosen.length === 0}
        onPress={() => onBringIn(chosen)}
      />
    </>
  );
}
