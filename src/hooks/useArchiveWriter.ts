import { useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { closeWriter } from "@/actions/archives/closeWriter";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { type Archive, type ArchiveWords, type DraftStep, latestWords } from "@/domain/archives";
import { explainFailure } from "@/domain/failures";
import { useServices } from "@/state/ServicesProvider";
import { useAction } from "./useAction";
import { useDiscardGuard } from "./useDiscardGuard";

export interface ArchiveWriter {
  words: ArchiveWords;
  step: DraftStep;
  /** Why the latest change is not saved, if it is not. */
  failure: string | null;
  write: (changes: Partial<ArchiveWords>) => void;
  goTo: (step: DraftStep) => void;
  retry: () => Promise<void>;
  /** Leaves without asking about a change that is not saved. */
  leave: (navigate: () => void) => void;
}

/** Holds an archive's words and saves them at every keystroke, so that being killed loses none. */
export function useArchiveWriter(archive: Archive, firstStep: DraftStep): ArchiveWriter {
  const services = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const dropIfUntouched = useAction(closeWriter);
  const [words, setWords] = useState(() => latestWords(archive));
  const [step, setStep] = useState(firstStep);
  const [failure, setFailure] = useState<string | null>(null);
  const leave = useDiscardGuard(failure !== null);

  useEffect(() => {
    // After a failed save, the draft may look untouched only because the words did not reach it.
    if (failure !== null) return;
    return navigation.addListener("beforeRemove", () => void dropIfUntouched(archive.id));
  }, [navigation, dropIfUntouched, archive.id, failure]);

  async function save(nextWords: ArchiveWords, nextStep: DraftStep): Promise<void> {
    setWords(nextWords);
    setStep(nextStep);
    // Other screens read again when they come back. This one has the words, and need not.
    void queryClient.invalidateQueries({ refetchType: "none" });
    try {
      await saveArchiveWords(services, archive.id, nextWords, nextStep);
      setFailure(null);
    } catch (error) {
      setFailure(explainFailure(error));
    }
  }

  return {
    words,
    step,
    failure,
    write: (changes) => void save({ ...words, ...changes }, step),
    goTo: (nextStep) => void save(words, nextStep),
    retry: () => save(words, step),
    leave,
  };
}
