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
