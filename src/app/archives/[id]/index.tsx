import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";
import { CoverSwitch } from "@/components/archives/CoverSwitch";
import { DaysRemembered } from "@/components/archives/DaysRemembered";
import { KeepsakeFrame } from "@/components/archives/KeepsakeFrame";
import { KeptTrackers } from "@/components/archives/KeptTrackers";
import { LaterNotes } from "@/components/archives/LaterNotes";
import { LetterCard } from "@/components/archives/LetterCard";
import { Story } from "@/components/archives/Story";
import { WaitingEdit } from "@/components/archives/WaitingEdit";
import { BackupOffer } from "@/components/backup/BackupOffer";
import { LoadedPage } from "@/components/common/Loaded";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import type { Archive } from "@/domain/archives";
import { timeTogetherLine } from "@/domain/snapshotWording";
import { useArchive } from "@/hooks/archives";
import { useRouteId } from "@/hooks/navigation";
import { useAlbum } from "@/hooks/photos";
import { Button, TextButton } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

export default function ArchivePage(): ReactNode {
  const id = useRouteId();
  return (
    <LoadedPage query={useArchive(id)} noun="archive">
      {(archive) =>
        archive.finishedAt ? (
          <Keepsake archive={archive} />
        ) : (
          <Redirect href={`/archives/${id}/write`} />
        )
      }
    </LoadedPage>
  );
}

function Keepsake({ archive }: { archive: Archive }): ReactNode {
  const { id, letter, timeTogether, pendingWords } = archive;
  const { photos = [], canPlay } = useAlbum(id).data ?? {};
  const putInOrder = (
    <TextButton
      label="Put in order"
      onPress={() => router.navigate(`/archives/${id}/photo-order`)}
    />
  );
  return (
    <KeepsakeFrame archive={archive}>
      <DaysRemembered archive={archive} />
      {photos.length > 0 && (
        <Button
          label="Play slideshow"
          icon="play"
          disabled={!canPlay}
          onPress={() => router.navigate(`/slideshow/${id}`)}
        />
      )}
      {pendingWords && <WaitingEdit archiveId={id} />}
      {letter !== "" && <LetterCard letter={letter} />}
      {letter === "" && !pendingWords && (
        <Button
          label="Write a letter"
          icon="add"
          emphasis="quiet"
          onPress={() => router.navigate(`/archives/${id}/write`)}
        />
      )}
      <BackupOffer justFinishedAt={archive.finishedAt} />
      <Story archiveId={id} keyDates={archive.keyDates} />
      <KeptTrackers archive={archive} />
      {photos.length > 0 && (
        <Section title="Photos" action={photos.length > 1 && putInOrder}>
          <PhotoGrid photos={photos} />
        </Section>
      )}
      <LaterNotes archiveId={id} />
      <Button
        label="Save as a PDF"
        icon="document-outline"
        emphasis="quiet"
        onPress={() => router.navigate(`/archives/${id}/pdf`)}
      />
      <CoverSwitch archiveId={id} isCovered={archive.isCovered} />
      {timeTogether && (
        <Text variant="caption" centered>
          {timeTogetherLine(timeTogether)}
        </Text>
      )}
    </KeepsakeFrame>
  );
}
