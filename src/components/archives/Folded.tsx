import { type ReactNode, useState } from "react";
import { TextButton } from "@/ui/Button";

const SHOWN_PER_STEP = 50;

interface Props<Item> {
  all: Item[];
  atFirst: number;
  children: (shown: Item[]) => ReactNode;
}

/** Draws the start of a long list, and more of it when asked. */
export function Folded<Item>({ all, atFirst, children }: Props<Item>): ReactNode {
  const [limit, setLimit] = useState(atFirst);
  const more = Math.min(all.length - limit, SHOWN_PER_STEP);
  return (
    <>
      {children(all.slice(0, limit))}
      {more > 0 && (
        <TextButton label={`Show ${more} more`} onPress={() => setLimit(limit + more)} />
      )}
    </>
  );
}
