import type { PersonProfile } from "@/domain/peopleList";
import { useArchives } from "./archives";
import { useRecentContacts } from "./contacts";
import { usePerson } from "./people";
import { useAlbum } from "./photos";
import { useSuggestion } from "./reports";
import { useNextTimeItems } from "./trackerItems";
import { useTrackers } from "./trackers";
import { type ShownQuery, togetherWith } from "./useJournalQuery";

/** The person, once every section of their page can be drawn. */
export function usePersonPage(id: string): ShownQuery<PersonProfile> {
  return togetherWith(usePerson(id), [
    useRecentContacts(id),
    useNextTimeItems(id),
    useAlbum(id),
    useTrackers(id),
    useSuggestion(id),
    useArchives(id),
  ]);
}
