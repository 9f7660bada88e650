import { useEffect, useEffectEvent, useState } from "react";
import { finishPrivateNote, savePrivateNote } from "@/actions/trackers/privateNote";
import { faultOf } from "@/domain/failures";
import { privateNoteSchema, type TrackerItem } from "@/domain/trackers";
import { useAction } from "./useAction";
import { type Autosave, useAutosave } from "./useAutosave";

interface PrivateNote extends Omit<Autosave<never>, "save"> {
  text: string;
  /** Says by how much it is too long. All of it is saved even so. */
  excess: string | undefined;
  write: (text: string) => void;
}

/** Holds an item's private note, and saves it as it is typed. */
export function usePrivateNote({ id, privateNote }: TrackerItem): PrivateNote {
  const { save, ...autosave } = useAutosave(savePrivateNote);
  const finish = useAction(finishPrivateNote);
  const [typed, setTyped] = useState<string>();
  const text = typed ?? privateNote;

  const close = useEffectEvent(() => {
    if (typed !== undefined) void autosave.flush().then(() => finish());
  });
  useEffect(() => () => close(), []);

  return {
    ...autosave,
    text,
    excess: faultOf(privateNoteSchema, text),
    write(next) {
      setTyped(next);
      save(id, next);
    },
  };
}
