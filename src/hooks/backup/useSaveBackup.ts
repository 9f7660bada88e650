import { useState } from "react";
import { createKey, recallKey } from "@/actions/backup/backupKey";
import { saveBackup } from "@/actions/backup/saveBackup";
import { readPassphraseCheck } from "@/db/passphraseCheck";
import type { BackupContents } from "@/domain/backup/contents";
import type { PassphraseCheck } from "@/domain/backup/seal";
import type { PickedFolder } from "@/services/backupFolders";
import { useServices } from "@/state/ServicesProvider";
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
  const services = useServices();
  const pickFolder = usePickFolder();
  const work = useLongWork();
  const [saved, setSaved] = useState<BackupContents>();
  const [keptPlace, setKeptPlace] = useState<PickedFolder | null>(null);
  useStayWhile(work.step !== null);

  const saveSealed: Saving["saveSealed"] = (known) => async (passphrase, onWrong) => {
    const place = keptPlace ?? (await pickFolder());
    if (!place) return;
    setKeptPlace(null);
    work.start(async (onStep) => {
      const key = known
        ? await recallKey(services, passphrase, known, onStep)
        : await createKey(services, passphrase, onStep);
      if (key) return setSaved(await saveBackup(services, place, key, onStep));
      setKeptPlace(place);
      onWrong();
    });
  };

  async function saveReadable(): Promise<void> {
    const place = await pickFolder();
    if (!place) return;
    work.start(async (onStep) => setSaved(await saveBackup(services, place, null, onStep)));
  }

  return { work, saved, hasPlace: keptPlace !== null, saveSealed, saveReadable };
}
