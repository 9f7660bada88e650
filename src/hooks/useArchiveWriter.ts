import { useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { closeWriter } from "@/actions/archives/closeWriter";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { type Archive, type ArchiveWords, type DraftStep, latestWords } from "@/domain/archives";
import { showToast } from "@/state/toast";
import { useAction } from "./useAction";
import { type Progress, useSaver } from "./useAutosave";
import { useDiscardGuard } from "./useDiscardGuard";

export interface ArchiveWriter {
  /** A store, so that a keystroke redraws only the parts that show what it changed. */
  words: StoreApi<ArchiveWords>;
  progress: StoreApi<Progress>;
  step: DraftStep;
  /** Why the latest change is not saved, if it is not. */
  failure: string | null;
  write: (changes: Partial<ArchiveWords>) => void;
  goTo: (step: DraftStep) => void;
  retry: () => Promise<unknown>;
  /** Runs work that a keystroke still on its way must not overwrite. */
  afterSaving: <Result>(work: (words: ArchiveWords) => Promise<Result>) => Promise<Result>;
  /** Leaves without asking about a change that is not saved. */
  leave: (navigate: () => void) => void;
}

/** Holds an archive's words and saves them as they are typed, so that being killed loses none. */
export function useArchiveWriter(archive: Archive, firstStep: DraftStep): ArchiveWriter {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const close = useAction(closeWriter);
  const { save, flush, progress } = useSaver(saveArchiveWords);
  const failure = useStore(progress, (state) => state.failure);
  const [words] = useState(() => createStore(() => latestWords(archive)));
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

  return {
    words,
    progress,
    step,
    failure,
    write(changes) {
      words.setState(changes);
      save(archive.id, words.getState(), step);
      // A reason can cover the archive, which the screen has to read.
      if (changes.reason) void flush().then(() => queryClient.invalidateQueries());
    },
    goTo(nextStep) {
      setStep(nextStep);
      save(archive.id, words.getState(), nextStep);
    },
    retry: flush,
    afterSaving: (work) => flush().then(() => work(words.getState())),
    leave,
  };
}
