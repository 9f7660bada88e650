import { router } from "expo-router";
import type { ReactNode } from "react";
import { includePhotos } from "@/actions/archives/includePhotos";
import { leaveOutPhoto } from "@/actions/archives/leaveOutPhoto";
import type { Photo } from "@/domain/photos";
import { useAddPhotos } from "@/hooks/photos";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/state/ServicesProvider";
import { Button, TextButton } from "@/ui/Button";
import { CheckMark } from "@/ui/Checkbox";
import { Chip } from "@/ui/Chip";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import type { TouchableProps } from "@/ui/Touchable";
import { ProgressLine } from "../common/ProgressLine";
import { PhotoGrid } from "../photos/PhotoGrid";
import type { ArchiveContents } from "./WithHoldings";

/** Copies these of the person's photos in, and returns all that the archive then holds. */
type Include = (photos: Photo[]) => Promise<Photo[]>;

const withFile = (photos: Photo[], file: string | null): Photo | undefined =>
  photos.find(({ fileUri }) => fileUri === file);

export function PhotosStep(contents: ArchiveContents): ReactNode {
  const { archive, holdings, defaults } = contents;
  const takeIn = useAction(includePhotos);

  // The defaults come along, or they would end up behind the photo that was touched.
  const include: Include = async (photos) => {
    if (archive.personId === null) return [];
    const ids = [...defaults.photos, ...photos].map(({ id }) => id);
    const outcome = await takeIn(archive.id, archive.personId, ids);
    return outcome.ok ? outcome.value : [];
  };

  return (
    <>
      {holdings.theirPhotos.length > 0 && <TheirPhotos {...contents} include={include} />}
      <ArchivePhotos {...contents} include={include} />
    </>
  );
}

type Props = ArchiveContents & { include: Include };

const LOSE_CAPTION = {
  title: "Remove this photo?",
  message: "The caption and date that it has in this archive will go too.",
  confirmLabel: "Remove",
};

function TheirPhotos({ archive, holdings, defaults, include }: Props): ReactNode {
  const { device } = useServices();
  const leaveOut = useAction(leaveOutPhoto);
  const { photos: held, theirPhotos } = holdings;
  const isChosen = (photo: Photo): boolean =>
    defaults.photos.includes(photo) || withFile(held, photo.fileUri) !== undefined;

  async function askAndLeaveOut(original: Photo): Promise<void> {
    const { caption, takenAt } = withFile(held, original.fileUri) ?? original;
    const isUnedited = caption === original.caption && takenAt === original.takenAt;
    if (isUnedited || (await device.confirm(LOSE_CAPTION))) await leaveOut(archive.id, original.id);
  }

  const asCheckbox = (photo: Photo): Partial<TouchableProps> => ({
    role: "checkbox",
    "aria-checked": isChosen(photo),
    onPress: () => (isChosen(photo) ? askAndLeaveOut(photo) : include([photo])),
    children: <CheckMark checked={isChosen(photo)} />,
  });

  const chooseAll = <TextButton label="Choose all" onPress={() => include(theirPhotos)} />;
  return (
    <Section title="Their photos" action={!theirPhotos.every(isChosen) && chooseAll}>
      <PhotoGrid photos={theirPhotos} tileProps={asCheckbox} />
    </Section>
  );
}

function ArchivePhotos({ archive, holdings, defaults, include }: Props): ReactNode {
  const { add, progress, justAdded } = useAddPhotos({ ownerType: "archive", ownerId: archive.id });
  const photos = [...holdings.photos, ...defaults.photos];
  const cover =
    photos.find(({ id }) => id === archive.coverPhotoId) ??
    withFile(photos, defaults.coverFile) ??
    photos[0];

  async function edit(photo: Photo): Promise<void> {
    const held = defaults.photos.includes(photo) ? await include([photo]) : holdings.photos;
    const copy = withFile(held, photo.fileUri);
    if (copy) router.navigate(`/photos/${copy.id}/edit`);
  }

  return (
    <Section title="In this archive" count={photos.length}>
      <PhotoGrid
        photos={photos}
        justAdded={justAdded === 0 ? 0 : justAdded + defaults.photos.length}
        tileProps={(photo) => ({
          onPress: () => edit(photo),
          children: photo === cover && <Chip label="Cover" strong />,
        })}
      />
      {cover && <Text variant="caption">Tap a photo to caption it or make it the cover.</Text>}
      {progress && <ProgressLine verb="Adding" progress={progress} />}
      <Button label="Add photos" icon="add" emphasis="quiet" onPress={add} />
    </Section>
  );
}
