import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Tx } from "@/db/database";
import { useServices } from "@/state/ServicesProvider";

/** Its data is null when the record that was asked for does not exist. */
export type JournalQuery<Data> = UseQueryResult<Data | null>;

/** Reads from the journal. A screen out of sight waits until it is back before it reads again. */
export function useJournalQuery<Data>(
  queryKey: readonly unknown[],
  read: (tx: Tx, now: Date) => Promise<Data | undefined>,
): JournalQuery<Data> {
  const { db, clock } = useServices();
  return useQuery({
    queryKey,
    queryFn: async () => (await db.read((tx) => read(tx, clock.now()))) ?? null,
    subscribed: useIsFocused(),
  });
}
