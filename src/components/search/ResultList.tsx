import type { ReactNode } from "react";
import { type HitSection, type SearchResults, sourceLabels } from "@/domain/search/results";
import { TextButton } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { RestFold } from "../common/RestFold";
import { HitRow } from "./HitRow";
import { PersonHit } from "./PersonHit";

interface Props {
  results: SearchResults;
  onShowMore: (sectionId: string) => void;
  onShowResting: (showsResting: boolean) => void;
}

export function ResultList({ results, onShowMore, onShowResting }: Props): ReactNode {
  const { people, hasMorePeople, sections, hasResting } = results;
  if (people.length === 0 && sections.length === 0 && !hasResting) {
    return (
      <Notice
        icon="search-outline"
        title="Nothing found"
        message="Try fewer words, or only the start of one."
      />
    );
  }

  const moreButton = (sectionId: string, title: string): ReactNode => (
    <TextButton
      label="Show more"
      spokenLabel={`Show more ${title.toLowerCase()}`}
      onPress={() => onShowMore(sectionId)}
    />
  );
  const drawSection = ({ id, source, hits, hasMore }: HitSection): ReactNode => (
    <Section key={id} title={sourceLabels[source]}>
      <RowCard>
        {hits.map((hit) => (
          <HitRow key={hit.key} source={source} hit={hit} />
        ))}
        {hasMore && moreButton(id, sourceLabels[source])}
      </RowCard>
    </Section>
  );
  const resting = sections.filter(({ isResting }) => isResting);

  return (
    <>
      {people.length > 0 && (
        <Section title="People">
          <RowCard>
            {people.map((person) => (
              <PersonHit key={person.id} person={person} />
            ))}
            {hasMorePeople && moreButton("people", "People")}
          </RowCard>
        </Section>
      )}
      {sections.filter(({ isResting }) => !isResting).map(drawSection)}
      {hasResting && (
        <RestFold
          noun="results"
          detail="Archives, and people at rest"
          isOpen={resting.length > 0}
          onChange={onShowResting}
        />
      )}
      {resting.map(drawSection)}
    </>
  );
}
