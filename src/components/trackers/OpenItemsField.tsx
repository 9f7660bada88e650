import { type Dispatch, memo, type ReactNode, type SetStateAction, useState } from "react";
import { useOpenItems } from "@/hooks/trackerItems";
import { RowCard } from "@/ui/Card";
import { Checkbox } from "@/ui/Checkbox";
import { Section } from "@/ui/Section";
import { Loaded } from "../common/Loaded";
import { MoreItems } from "./MoreItems";

const SHOWN_AT_FIRST = 8;

interface Props {
  personId: string;
  tickedIds: string[];
  onChange: Dispatch<SetStateAction<string[]>>;
}

export function OpenItemsField({ personId, tickedIds, onChange }: Props): ReactNode {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  return (
    <Loaded query={useOpenItems(personId)}>
      {(items) =>
        items.length > 0 && (
          <Section title="Did you say or share any of these?">
            <RowCard>
              {items.slice(0, limit).map(({ id, text }) => (
                <ItemBox
                  key={id}
                  id={id}
                  text={text}
                  isTicked={tickedIds.includes(id)}
                  onChange={onChange}
                />
              ))}
              {items.length > limit && (
                <MoreItems shown={limit} total={items.length} onShow={setLimit} />
              )}
            </RowCard>
          </Section>
        )
      }
    </Loaded>
  );
}

interface BoxProps extends Pick<Props, "onChange"> {
  id: string;
  text: string;
  isTicked: boolean;
}

const ItemBox = memo(function ItemBox({ id, text, isTicked, onChange }: BoxProps): ReactNode {
  const toggle = (checked: boolean): void =>
    onChange((ids) => (checked ? [...ids, id] : ids.filter((other) => other !== id)));
  return <Checkbox label={text} checked={isTicked} onChange={toggle} />;
});
