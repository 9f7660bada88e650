import type { PickedPhoto } from "@/domain/photos";

/** The phone's own photos. */
export interface PhotoLibrary {
  requestAccess: () => Promise<boolean>;
  /** Returns temporary copies of what the user picks, which is nothing if they cancel. */
  pick: (howMany: "one" | "several") => Promise<PickedPhoto[]>;
  discardCopies: (picked: PickedPhoto[]) => Promise<void>;
}
