import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { hasParagraph } from "@/domain/archives";
import type { KeptItem } from "@/domain/archiveSnapshots";
import { counted } from "@/domain/wording";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Icon, IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Folded } from "./Folded";
import { TickRow } from "./TickRow";

const SHOWN_AT_FIRST = 12;

interface Props {
  items: KeptItem[];
  writer: ArchiveWriter;
  onBringIn: (paragraphs: string[]) => void;
}

export function UnsaidWords({ items, writer, onBringIn }: Props): ReactNode {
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
      {isOpen && <Chooser items={items} writer={writer} onBringIn={bringIn} />}
    </>
  );
}

function Chooser({ items, writer, onBringIn }: Props): ReactNode {
  const [ticks, setTicks] = useState<Record<number, boolean>>({});
  const chosen = items.filter((_, index) => ticks[index]).map(({ text }) => text);
  return (
    <>
      <Folded all={items} atFirst={SHOWN_AT_FIRST}>
        {(shown) => (
          <RowCard>
            {shown.map((item, index) => (
              <Offer
                key={index}
                item={item}
                writer={writer}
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

interface OfferProps {
  item: KeptItem;
  writer: ArchiveWriter;
  isChosen: boolean;
  onChange: (isChosen: boolean) => void;
}

function Offer({ item: { text, trackerTitle }, writer, ...tick }: OfferProps): ReactNode {
  const isIn = useStore(writer.words, ({ letter }) => hasParagraph(letter, text));
  return <TickRow {...tick} words={text} source={isIn ? "Already in the letter" : trackerTitle} />;
}
