import { router } from "expo-router";
import type { ReactNode } from "react";
import { CreateArchiveRow, PersonArchives } from "@/components/archives/PersonArchives";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { Timeline } from "@/components/contacts/Timeline";
import { PersonFacts } from "@/components/people/PersonFacts";
import { PersonSummary } from "@/components/people/PersonSummary";
import { PersonPhotos } from "@/components/photos/PersonPhotos";
import { PersonSuggestion } from "@/components/reports/SuggestionCard";
import { PersonTrackers } from "@/components/trackers/PersonTrackers";
import { type Person, relationshipLabels } from "@/domain/people";
import type { PersonProfile } from "@/domain/peopleList";
import { counted } from "@/domain/wording";
import { useRouteId } from "@/hooks/navigation";
import { useHasRoom } from "@/hooks/useHasRoom";
import { usePersonPage } from "@/hooks/usePersonPage";
import { IconButton } from "@/ui/IconButton";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";

// On a narrower screen, the overline would be cut short.
const INTERVAL_FROM_WIDTH = 375;

export default function PersonPage(): ReactNode {
  const id = useRouteId();
  const isRoomy = useHasRoom(INTERVAL_FROM_WIDTH);
  return (
    <LoadedPage query={usePersonPage(id)} noun="person">
      {(person) => (
        <Page
          overline={overlineFor(person, isRoomy)}
          title={person.name}
          trailing={
            <IconButton
              icon="create-outline"
              label="Edit person"
              onPress={() => router.navigate(`/people/${id}/edit`)}
            />
          }
        >
          <ScrollBody>
            {leadsWithArchive(person) && <PersonArchives personId={id} />}
            <PersonSummary person={person} />
            <Timeline personId={id} />
            <PersonPhotos personId={id} />
            <PersonTrackers personId={id} />
            <Section title="Details">
              <PersonSuggestion personId={id} />
              <PersonFacts person={person} />
            </Section>
            {!leadsWithArchive(person) && <PersonArchives personId={id} />}
            <CreateArchiveRow personId={id} />
          </ScrollBody>
        </Page>
      )}
    </LoadedPage>
  );
}

function leadsWithArchive({ rest }: PersonProfile): boolean {
  return rest === "farewell" || rest === "draft";
}

function overlineFor({ type, stage, reminderDays }: Person, isRoomy: boolean): string {
  const relationship = relationshipLabels[type];
  return stage === "farewell" || !isRoomy
    ? relationship
    : `${relationship} · every ${counted(reminderDays, "day")}`;
}
