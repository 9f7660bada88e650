import { type ReactNode, useState } from "react";
import { useOpenItems } from "@/hooks/trackerItems";
import { TextButton } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Checkbox } from "@/ui/Checkbox";
import { Section } from "@/ui/Section";
import { Loaded } from "../common/Loaded";

const SHOWN_AT_FIRST = 8;

interface Props {
  personId: string;
  tickedIds: string[];
  onChange: (tickedIds: string[]) => void;
}

export function OpenItemsField({ personId, tickedIds, onChange }: Props): ReactNode {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const toggle = (id: string, isTicked: boolean): void =>
    onChange(isTicked ? [...tickedIds, id] : tickedIds.filter((other) => other !== id));
  return (
    <Loaded query={useOpenItems(personId)}>
      {(items) =>
        items.length > 0 && (
          <Section title="Did you say or share any of these?">
            <RowCard>
              {items.slice(0, limit).map(({ id, text }) => (
                <Checkbox
                  key={id}
                  label={text}
                  checked={tickedIds.includes(id)}
                  onChange={(isTicked) => toggle(id, isTicked)}
                />
              ))}
              {items.length > limit && (
                <TextButton label={`Show all ${items.length}`} onPress={() => setLimit(Infinity)} />
              )}
            </RowCard>
          </Section>
        )
      }
    </Loaded>
  );
}
