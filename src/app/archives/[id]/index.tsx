import { router } from "expo-router";
import type { ReactNode } from "react";
import { KeepsakeFrame } from "@/components/archives/KeepsakeFrame";
import { KeyDateRail } from "@/components/archives/KeyDateRail";
import { LaterNotes } from "@/components/archives/LaterNotes";
import { LetterCard } from "@/components/archives/LetterCard";
import { FrozenTrackers, TimeTogetherSection } from "@/components/archives/Snapshots";
import { LoadedPage } from "@/components/common/Loaded";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import type { Archive } from "@/domain/archives";
import { dedicationOf } from "@/domain/farewellWording";
import { useArchive } from "@/hooks/archives";
import { useRouteId } from "@/hooks/navigation";
import { useCanPlay, usePhotos } from "@/hooks/photos";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Column } from "@/ui/Layout";
import { LinkRow } from "@/ui/LinkRow";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

export default function ArchivePage(): ReactNode {
  return (
    <LoadedPage query={useArchive(useRouteId())} noun="archive">
      {(archive) => <Keepsake archive={archive} />}
    </LoadedPage>
  );
}

function Keepsake({ archive }: { archive: Archive }): ReactNode {
  const { id, title, letter, keyDates, timeTogether, trackerSnapshot, pendingWords } = archive;
  const photos = usePhotos(id).data ?? [];
  const canPlay = useCanPlay(id);
  return (
    <KeepsakeFrame archive={archive}>
      <Column gap="none">
        <Text variant="overline">{dedicationOf(archive)}</Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </Column>
      {photos.length > 0 && (
        <Button
          label="Play slideshow"
          icon="play"
          disabled={!canPlay}
          onPress={() => router.navigate(`/slideshow/${id}`)}
        />
      )}
      {pendingWords && (
        <RowCard>
          <LinkRow
            icon="create-outline"
            title="An edit is waiting"
            detail="Every word of it is kept. It needs one change before it shows here."
            onPress={() => router.navigate(`/archives/${id}/write`)}
          />
        </RowCard>
      )}
      {letter !== "" && <LetterCard letter={letter} />}
      <LaterNotes archiveId={id} />
      {keyDates.length > 0 && (
        <Section title="Key dates">
          <KeyDateRail keyDates={keyDates} />
        </Section>
      )}
      {photos.length > 0 && (
        <Section title="Photos" count={photos.length}>
          <PhotoGrid photos={photos} />
        </Section>
      )}
      {timeTogether && <TimeTogetherSection {...timeTogether} />}
      <FrozenTrackers snapshot={trackerSnapshot} />
    </KeepsakeFrame>
  );
}
