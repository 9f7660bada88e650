import type { ReactNode } from "react";
import { describeContents, describeSavedAt } from "@/domain/backup/contents";
import { usePassphraseForm } from "@/hooks/backup/usePassphraseForm";
import type { Restoring } from "@/hooks/backup/useRestoreBackup";
import { useIs24Hours } from "@/state/now";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";
import { CheckedCard } from "./CheckedCard";
import { PassphraseFields } from "./PassphraseFields";
import { WorkCard } from "./WorkCard";
import { WorkFailure } from "./WorkFailure";

const REPLACES_EVERYTHING =
  "Restoring replaces everything that is in Stillnear on this phone now. This cannot be undone.";

interface Props {
  restoring: Restoring;
  onDone: () => unknown;
  onCancel: () => unknown;
  /** Said in place of the warning that the journal is replaced. Null says nothing. */
  warning?: string | null;
}

/** Choosing, unlocking, checking and restoring a backup. It needs no journal until the last step. */
export function RestoreFlow(props: Props): ReactNode {
  const { work } = props.restoring;
  return (
    <ScrollBody>
      {work.failure !== null && <WorkFailure message={work.failure} />}
      <PhaseCard {...props} />
    </ScrollBody>
  );
}

function PhaseCard({
  restoring,
  onDone,
  onCancel,
  warning = REPLACES_EVERYTHING,
}: Props): ReactNode {
  const { phase, work, isReplacing, choose, unlock, replace } = restoring;
  const form = usePassphraseForm(false, unlock);
  const is24Hours = useIs24Hours();

  function chooseAnother(): Promise<void> {
    form.clear();
    return choose();
  }

  if (work.step) {
    const title = isReplacing ? "Restoring your journal" : "Checking the backup";
    return <WorkCard title={title} work={work} />;
  }
  switch (phase.name) {
    case "ready":
      return (
        <Notice
          icon="folder-open-outline"
          title="Find your backup"
          message="Its folder’s name starts with “Stillnear”. You will see what it holds before anything changes, so this is also a way to test one."
        >
          <Button label="Choose the folder" onPress={choose} />
        </Notice>
      );
    case "sealed":
      return (
        <Notice
          icon="lock-closed-outline"
          title="This backup is sealed"
          message={`Enter the passphrase that you used on ${describeSavedAt(phase.seal.savedAt, is24Hours)}.`}
        >
          <PassphraseFields form={form} />
          <Button label="Open the backup" onPress={form.submit} />
          <Button label="Choose another folder" emphasis="quiet" onPress={chooseAnother} />
        </Notice>
      );
    case "checked": {
      const replacesJournal = warning === REPLACES_EVERYTHING;
      return (
        <CheckedCard contents={phase.checked.contents} warning={warning}>
          <Button
            label={replacesJournal ? "Replace my journal" : "Restore this backup"}
            emphasis={replacesJournal ? "danger" : "primary"}
            onPress={() => replace(phase.checked)}
          />
          <Button label="Cancel" emphasis="quiet" onPress={onCancel} />
        </CheckedCard>
      );
    }
    case "done":
      return (
        <Notice
          icon="checkmark-outline"
          title="Your journal is back"
          message={`Restored ${describeContents(phase.contents)}.`}
        >
          <Button label="Done" onPress={onDone} />
        </Notice>
      );
  }
}
