import { memo, type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HITS_AT_FIRST, type SearchRequest } from "@/domain/search/results";
import { useSearch } from "@/hooks/search";
import { space } from "@/theme/metrics";
import { Notice } from "@/ui/Notice";
import { Loaded } from "../common/Loaded";
import { ResultList } from "./ResultList";

const MORE_AT_A_TIME = 20;

/** Memoized, so that a keystroke draws only the field and the results follow when there is time. */
export const SearchBody = memo(function SearchBody({ typed }: { typed: string }): ReactNode {
  // What the user has opened holds for these words only.
  const [opened, setOpened] = useState<SearchRequest>({ typed });
  const request = opened.typed === typed ? opened : { typed };
  const search = useSearch(request);
  const paddingBottom = useSafeAreaInsets().bottom + space.screen;

  // New words start again from the top.
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [typed]);

  function showMore(sectionId: string): void {
    const limit = (request.limits?.[sectionId] ?? HITS_AT_FIRST) + MORE_AT_A_TIME;
    setOpened({ ...request, limits: { ...request.limits, [sectionId]: limit } });
  }

  const isBlank = typed.trim() === "" || search.data?.words.length === 0;
  return (
    <KeyboardAwareScrollView
      ref={scroller}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {isBlank ? (
        <Notice
          icon="search-outline"
          title="Find what you wrote"
          message="Names, notes, tracker items, captions and letters. A word or two is enough, in any order."
        />
      ) : (
        <Loaded query={search}>
          {(results) => (
            <ResultList
              results={results}
              onShowMore={showMore}
              onShowResting={(showsResting) => setOpened({ ...request, showsResting })}
            />
          )}
        </Loaded>
      )}
    </KeyboardAwareScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.screen, gap: space.gap },
});
