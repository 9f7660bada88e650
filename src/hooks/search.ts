import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { readSearchIndex } from "@/db/search/searchIndex";
import { searchJournal } from "@/db/search/searchJournal";
import type { SearchRequest, SearchResults } from "@/domain/search/results";
import { useServices } from "@/state/ServicesProvider";
import { useJournalQuery, useScreenScope } from "./useJournalQuery";

interface Search {
  data: SearchResults | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Reads the index once, as the screen opens. The last results stay until the next are ready. */
export function useSearch(request: SearchRequest): Search {
  const { db } = useServices();
  const indexQuery = useJournalQuery(["search index"], readSearchIndex);
  const index = indexQuery.data;
  const results = useQuery({
    ...useScreenScope(["search", request, indexQuery.dataUpdatedAt]),
    queryFn: index ? () => db.read((tx) => searchJournal(tx, index, request)) : skipToken,
    placeholderData: keepPreviousData,
  });
  const { isError, refetch } = indexQuery.isError ? indexQuery : results;
  return { data: results.data, isError, refetch };
}
