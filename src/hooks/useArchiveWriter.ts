import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { closeWriter } from "@/actions/archives/closeWriter";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { type Archive, type ArchiveWords, type DraftStep, latestWords } from "@/domain/archives";
import { showToast } from "@/state/toast";
import { useAction } from "./useAction";
import { useAutosave } from "./useAutosave";
import { useDiscardGuard } from "./useDiscardGuard";

export interface ArchiveWriter {
  words: ArchiveWords;
  step: DraftStep;
  isSaving: boolean;
  /** Why the latest change is not saved, if it is not. */
  failure: string | null;
  write: (changes: Partial<ArchiveWords>) => void;
  goTo: (step: DraftStep) => void;
  retry: () => Promise<unknown>;
  /** Runs work that a keystroke still on its way must not overwrite. */
  afterSaving: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** Leaves without asking about a change that is not saved. */
  leave: (navigate: () => void) => void;
}

/** Holds an archive's words and saves them as they are typed, so that being killed loses none. */
export function useArchiveWriter(archive: Archive, firstStep: DraftStep): ArchiveWriter {
  const navigation = useNavigation();
  const close = useAction(closeWriter);
  const { save, flush, status, failure } = useAutosave(saveArchiveWords);
  const [words, setWords] = useState(() => latestWords(archive));
  const [step, setStep] = useState(firstStep);
  const leave = useDiscardGuard(failure !== null);

  useEffect(() => {
    // After a failed save, the draft may look untouched only because the words did not reach it.
    if (failure !== null) return;

    async function saveAndClose(): Promise<void> {
      if (await flush()) await close(archive.id);
      else
        showToast("Your last change was not saved.", { label: "Try again", onPress: saveAndClose });
    }

    return navigation.addListener("beforeRemove", () => void saveAndClose());
  }, [navigation, flush, close, archive.id, failure]);

  function change(nextWords: ArchiveWords, nextStep: DraftStep): void {
    setWords(nextWords);
    setStep(nextStep);
    save(archive.id, nextWords, nextStep);
  }

  return {
    words,
    step,
    isSaving: status === "saving",
    failure,
    write: (changes) => change({ ...words, ...changes }, step),
    goTo: (nextStep) => change(words, nextStep),
    retry: flush,
    afterSaving: (work) => flush().then(work),
    leave,
  };
}
