import { useInfiniteQuery } from "@tanstack/react-query";
import type { Tx } from "@/db/database";
import type { Page } from "@/db/page";
import { useServices } from "@/state/ServicesProvider";
import { useScreenScope } from "./useJournalQuery";

const PAGE_SIZE = 30;

export interface JournalPages<Row> {
  /** The rows of every page read so far. */
  data: Row[] | undefined;
  isError: boolean;
  refetch: () => unknown;
  loadMore: () => void;
}

/** Reads a long list a page at a time. After a change, the pages read so far are all read again. */
export function useJournalPages<Row>(
  key: unknown[],
  read: (tx: Tx, page: Page) => Promise<Row[]>,
): JournalPages<Row> {
  const { db } = useServices();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useScreenScope(key),
    queryFn: ({ pageParam }) => db.read((tx) => read(tx, { offset: pageParam, limit: PAGE_SIZE })),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
  });
  return {
    data: data?.pages.flat(),
    isError,
    refetch,
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
