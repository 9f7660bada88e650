import { useEffect, useState } from "react";
import { discardPicked } from "@/actions/photos/discardPicked";
import { replacePersonCover } from "@/actions/photos/replacePersonCover";
import type { PickedPhoto } from "@/domain/photos";
import { usePickPhotos } from "./photos";
import { useAction } from "./useAction";

export interface CoverChoice {
  /** Undefined while the cover is unchanged, and null once it has been removed. */
  picked: PickedPhoto | null | undefined;
  pick: () => Promise<void>;
  remove: () => void;
  saveFor: (personId: string) => Promise<void>;
}

/** A cover chosen in the person editor, which is stored only when the person is saved. */
export function useCoverChoice(): CoverChoice {
  const [picked, setPicked] = useState<PickedPhoto | null>();
  const pickPhotos = usePickPhotos();
  const replaceCover = useAction(replacePersonCover);
  const discard = useAction(discardPicked);

  useEffect(() => {
    if (picked) return () => void discard([picked]);
  }, [picked, discard]);

  return {
    picked,
    async pick() {
      const [photo] = await pickPhotos("one");
      if (photo) setPicked(photo);
    },
    remove: () => setPicked(null),
    async saveFor(personId) {
      if (picked !== undefined) await replaceCover(personId, picked);
    },
  };
}
