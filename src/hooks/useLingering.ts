import { useCallback, useEffect, useRef, useState } from "react";

const LINGER_MS = 2500;

interface Shown<Row> {
  row: Row;
  isTicked: boolean;
}

interface Lingering<Row> {
  shown: Shown<Row>[];
  /** Holds a row where it is and as it is. */
  hold: (row: Row, isTicked: boolean) => void;
}

/** Keeps a ticked row in view for a moment, before the list drops, moves or refills it. */
export function useLingering<Row extends { id: string }>(rows: Row[]): Lingering<Row> {
  const [held, setHeld] = useState<(Shown<Row> & { index: number })[]>([]);
  const shown = rows
    .filter(({ id }) => !held.some(({ row }) => row.id === id))
    .map((row) => ({ row, isTicked: false }));
  for (const one of held) shown.splice(one.index, 0, one);

  // In a ref, so that `hold` stays the same function and the other rows are not drawn again.
  const lastShown = useRef(shown);
  useEffect(() => {
    lastShown.current = shown;
  });

  useEffect(() => {
    if (held.length === 0) return;
    const timer = setTimeout(() => setHeld([]), LINGER_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const hold = useCallback((row: Row, isTicked: boolean) => {
    const index = lastShown.current.findIndex((one) => one.row.id === row.id);
    if (index === -1) return;
    setHeld((all) =>
      [...all.filter((one) => one.row.id !== row.id), { row, isTicked, index }].sort(
        (a, b) => a.index - b.index,
      ),
    );
  }, []);

  return { shown, hold };
}
