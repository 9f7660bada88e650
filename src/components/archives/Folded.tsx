import { type ReactNode, useState } from "react";
import { TextButton } from "@/ui/Button";

const SHOWN_PER_STEP = 50;
const TOO_FEW_TO_FOLD = 3;

interface Props<Item> {
  all: Item[];
  atFirst: number;
  children: (shown: Item[]) => ReactNode;
}

/** Draws the start of a long list, and more of it when asked. */
export function Folded<Item>({ all, atFirst, children }: Props<Item>): ReactNode {
  const [limit, setLimit] = useState(atFirst);
  const upTo = (count: number): Item[] =>
    all.length - count <= TOO_FEW_TO_FOLD ? all : all.slice(0, count);
  const shown = upTo(limit);
  const more = upTo(limit + SHOWN_PER_STEP).length - shown.length;
  return (
    <>
      {children(shown)}
      {more > 0 && (
        <TextButton label={`Show ${more} more`} onPress={() => setLimit(limit + SHOWN_PER_STEP)} />
      )}
    </>
  );
}
