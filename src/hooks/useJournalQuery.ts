import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused, useRoute } from "expo-router";
import type { Tx } from "@/db/database";
import { useServices } from "@/state/ServicesProvider";

/** Its data is null when the record that was asked for does not exist. */
export type JournalQuery<Data> = UseQueryResult<Data | null>;

/** With `keepsPrevious`, what is on screen stays there while a new key is read. */
export function useJournalQuery<Data>(
  key: unknown[],
  read: (tx: Tx, now: Date) => Promise<Data | undefined>,
  { keepsPrevious = false } = {},
): JournalQuery<Data> {
  const { db, clock } = useServices();
  return useQuery({
    ...useScreenScope(key),
    ...(keepsPrevious && { placeholderData: keepPreviousData }),
    queryFn: async () => (await db.read((tx) => read(tx, clock.now()))) ?? null,
  });
}

/**
 * Ties a query to its screen. Out of sight, a screen keeps what it has and reads again when it is
 * back. No other screen shares that copy, so a form never opens on an outdated record.
 */
export function useScreenScope(key: unknown[]): { queryKey: unknown[]; enabled: boolean } {
  return { queryKey: [...key, useRoute().key], enabled: useIsFocused() };
}

/** What a screen needs of a query to draw it. */
export type ShownQuery<Data> = Pick<JournalQuery<Data>, "data" | "isError" | "refetch">;

/**
 * Holds a query's data back until the screen's parts have read theirs, or failed to. A part that
 * came later would move the controls beneath it from under a finger. Each part still calls its own
 * hook, and finds the answer waiting.
 */
export function togetherWith<Data>(
  query: JournalQuery<Data>,
  parts: JournalQuery<unknown>[],
): ShownQuery<Data> {
  const { data, isError, refetch } = query;
  const areRead = parts.every(({ isFetched }) => isFetched);
  return { data: areRead ? data : undefined, isError, refetch };
}
