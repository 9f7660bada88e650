import { useState } from "react";
import { createKey, recallKey } from "@/actions/backup/backupKey";
import { saveBackup } from "@/actions/backup/saveBackup";
import { readPassphraseCheck } from "@/db/passphraseCheck";
import type { BackupContents } from "@/domain/backup/contents";
import type { PassphraseCheck } from "@/domain/backup/seal";
import type { PickedFolder } from "@/services/backupFolders";
import { useAction } from "../useAction";
import { type JournalQuery, useJournalQuery } from "../useJournalQuery";
import { usePickFolder } from "../usePickFolder";
import { useStayWhile } from "../useStayWhile";
import { type LongWork, useLongWork } from "./useLongWork";
import type { TryPassphrase } from "./usePassphraseForm";

export function useKnownPassphrase(): JournalQuery<{ check: PassphraseCheck | null }> {
  return useJournalQuery(["passphrase"], async (tx) => ({ check: await readPassphraseCheck(tx) }));
}

export interface Saving {
  work: LongWork;
  saved: BackupContents | undefined;
  /** After a wrong passphrase, the place that was chosen is not asked for again. */
  hasPlace: boolean;
  /** With a passphrase that must pass the check, or with a new one if there is none. */
  saveSealed: (known: PassphraseCheck | null) => TryPassphrase;
  saveReadable: () => Promise<void>;
}

export function useSaveBackup(): Saving {
  const pickFolder = usePickFolder();
  const create = useAction(createKey);
  const recall = useAction(recallKey);
  const save = useAction(saveBackup);
  const work = useLongWork();
  const [saved, setSaved] = useState<BackupContents>();
  const [keptPlace, setKeptPlace] = useState<PickedFolder | null>(null);
  useStayWhile(work.step !== null);

  const saveSealed: Saving["saveSealed"] = (known) => async (passphrase, onWrong) => {
    const place = keptPlace ?? (await pickFolder());
    if (!place) return;
    setKeptPlace(null);
    await work.run(async (onStep) => {
      const key = await (known ? recall(passphrase, known, onStep) : create(passphrase, onStep));
      if (!key.ok) return;
      if (!key.value) {
        setKeptPlace(place);
        return onWrong();
      }
      const outcome = await save(place, key.value, onStep);
      if (outcome.ok) setSaved(outcome.value);
    });
  };

  async function saveReadable(): Promise<void> {
    const place = await pickFolder();
    if (!place) return;
    await work.run(async (onStep) => {
      const outcome = await save(place, null, onStep);
      if (outcome.ok) setSaved(outcome.value);
    });
  }

  return { work, saved, hasPlace: keptPlace !== null, saveSealed, saveReadable };
}
