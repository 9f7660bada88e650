import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { reorderItems } from "react-native-reorderable-list";
import { addPhotos } from "@/actions/photos/addPhotos";
import { orderPhotos } from "@/actions/photos/orderPhotos";
import { pickPhotos, requestPhotoAccess } from "@/actions/photos/pickPhotos";
import { isAwaitedByDraft } from "@/db/archiveHoldings";
import type { Tx } from "@/db/database";
import { findPhoto, listPhotos } from "@/db/photos";
import { readSettings } from "@/db/settings";
import { dayOf } from "@/domain/days";
import type { Photo, PhotoOwner, PickedPhoto } from "@/domain/photos";
import type { Progress } from "@/domain/progress";
import { onSystemScreen } from "@/state/lock";
import { useServices } from "@/state/ServicesProvider";
import { useAction } from "./useAction";
import { type JournalQuery, useJournalQuery, useScreenScope } from "./useJournalQuery";

export function usePhotos(ownerId: string): JournalQuery<Photo[]> {
  return useJournalQuery(["photos", ownerId], (tx) => listPhotos(tx, ownerId));
}

export function usePhoto(id: string): JournalQuery<Photo> {
  return useJournalQuery(["photo", id], (tx) => findPhoto(tx, id));
}

export function useIsAwaitedByDraft(photo: Photo): JournalQuery<boolean> {
  return useJournalQuery(["photo-awaited", photo.id], (tx, now) =>
    isAwaitedByDraft(tx, photo, dayOf(now)),
  );
}

/** All the photos of this one's owner. They stay when it is removed itself. */
export function usePhotosBeside(id: string): JournalQuery<Photo[]> {
  const ownerId = useRef<string>(undefined);
  return useJournalQuery(["photos-beside", id], async (tx) => {
    ownerId.current = (await findPhoto(tx, id))?.ownerId ?? ownerId.current;
    return ownerId.current === undefined ? undefined : listPhotos(tx, ownerId.current);
  });
}

/** Someone's photos, and whether any of them has a file to play. */
export function useAlbum(ownerId: string): JournalQuery<{ photos: Photo[]; canPlay: boolean }> {
  const store = useServices().photos;
  return useJournalQuery(["album", ownerId], async (tx) => {
    const photos = await listPhotos(tx, ownerId);
    return { photos, canPlay: photos.some(({ fileUri }) => store.sizeOf(fileUri) > 0) };
  });
}

/** Moves a photo in `usePhotos` at once. If saving fails, the next read takes the move back. */
export function useMovePhoto(archiveId: string): (from: number, to: number) => void {
  const save = useAction(orderPhotos);
  const queryClient = useQueryClient();
  const [{ queryKey }] = useState(useScreenScope(["photos", archiveId]));
  return useCallback(
    (from, to) => {
      const photos = reorderItems(queryClient.getQueryData<Photo[]>(queryKey) ?? [], from, to);
      const ids = photos.map(({ id }) => id);
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, photos);
      void save(archiveId, ids);
    },
    [archiveId, queryClient, queryKey, save],
  );
}

export interface Slides {
  photos: Photo[];
  seconds: number;
}

/** Those of the listed photos that have a file to play. */
export function useSlidesAmong(
  key: unknown[],
  list: (tx: Tx) => Promise<Photo[]>,
): JournalQuery<Slides> {
  const store = useServices().photos;
  return useJournalQuery(key, async (tx) => ({
    photos: (await list(tx)).filter(({ fileUri }) => store.sizeOf(fileUri) > 0),
    seconds: (await readSettings(tx)).slideSeconds,
  }));
}

export function useSlides(ownerId: string): JournalQuery<Slides> {
  return useSlidesAmong(["slides", ownerId], (tx) => listPhotos(tx, ownerId));
}

/** Opens the phone's library, or the page that explains why it cannot be opened. */
export function usePickPhotos(): (howMany: "one" | "several") => Promise<PickedPhoto[]> {
  const requestAccess = useAction(requestPhotoAccess);
  const pick = useAction(pickPhotos);
  return async (howMany) => {
    // On Android the question and the picker are a trip to the background each.
    const access = await onSystemScreen(() => requestAccess());
    if (!access.ok) return [];
    if (!access.value) {
      router.navigate("/photo-access");
      return [];
    }
    const picked = await onSystemScreen(() => pick(howMany));
    return picked.ok ? picked.value : [];
  };
}

export function useAddPhotos(owner: PhotoOwner): {
  add: () => Promise<void>;
  progress: Progress | null;
  /** How many photos have been picked since this screen opened. */
  justAdded: number;
} {
  const pick = usePickPhotos();
  const save = useAction(addPhotos);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [justAdded, setJustAdded] = useState(0);

  async function add(): Promise<void> {
    const picked = await pick("several");
    if (picked.length === 0) return;
    await save(owner, picked, { onProgress: setProgress });
    setJustAdded((count) => count + picked.length);
    setProgress(null);
  }

  return { add, progress, justAdded };
}
