import type { ReactNode } from "react";
import { includePhotos } from "@/actions/archives/includePhotos";
import { removePhoto } from "@/actions/photos/removePhoto";
import type { Archive } from "@/domain/archives";
import type { Photo } from "@/domain/photos";
import { usePhotos } from "@/hooks/photos";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/state/ServicesProvider";
import { TextButton } from "@/ui/Button";
import { CheckMark } from "@/ui/Checkbox";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import type { TouchableProps } from "@/ui/Touchable";
import { OwnedPhotos } from "../photos/OwnedPhotos";
import { PhotoGrid } from "../photos/PhotoGrid";

export function PhotosStep({ archive: { id, personId, cover } }: { archive: Archive }): ReactNode {
  return (
    <>
      {personId !== null && <TheirPhotos archiveId={id} personId={personId} />}
      <Section title="In this archive">
        <OwnedPhotos ownerType="archive" ownerId={id} coverId={cover?.id} />
        {cover && <Text variant="caption">Tap a photo to caption it or make it the cover.</Text>}
      </Section>
    </>
  );
}

const LOSE_CAPTION = {
  title: "Remove this photo?",
  message: "The caption and date that it has in this archive will go too.",
  confirmLabel: "Remove",
};

function TheirPhotos({ archiveId, personId }: { archiveId: string; personId: string }): ReactNode {
  const { device } = useServices();
  const theirs = usePhotos(personId).data ?? [];
  const included = usePhotos(archiveId).data ?? [];
  const takeIn = useAction(includePhotos);
  const remove = useAction(removePhoto);
  const include = (photos: Photo[]): unknown =>
    takeIn(
      archiveId,
      personId,
      photos.map(({ id }) => id),
    );

  async function leaveOut(copy: Photo, original: Photo): Promise<void> {
    const isUnedited = copy.caption === original.caption && copy.takenAt === original.takenAt;
    if (isUnedited || (await device.confirm(LOSE_CAPTION))) await remove(copy.id);
  }

  function asCheckbox(photo: Photo): Partial<TouchableProps> {
    const copy = included.find(({ fileUri }) => fileUri === photo.fileUri);
    return {
      role: "checkbox",
      "aria-checked": copy !== undefined,
      onPress: () => (copy ? leaveOut(copy, photo) : include([photo])),
      children: <CheckMark checked={copy !== undefined} />,
    };
  }

  if (theirs.length === 0) return null;
  return (
    <Section
      title="Their photos"
      action={<TextButton label="Choose all" onPress={() => include(theirs)} />}
    >
      <PhotoGrid photos={theirs} tileProps={asCheckbox} />
    </Section>
  );
}
