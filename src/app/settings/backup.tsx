import { type ReactNode, useState } from "react";
import { PassphraseFields } from "@/components/backup/PassphraseFields";
import { SavingPage } from "@/components/backup/SavingPage";
import { LoadedPage } from "@/components/common/Loaded";
import type { PassphraseCheck } from "@/domain/backup/seal";
import { usePassphraseForm } from "@/hooks/backup/usePassphraseForm";
import { useKnownPassphrase, useSaveBackup } from "@/hooks/backup/useSaveBackup";
import { TextButton } from "@/ui/Button";
import { Text } from "@/ui/Text";

const KEEP_IT = "Nobody can recover it, so write it down or keep it in a password manager.";
const introductions = {
  first: `With a new or lost phone, a backup is how you get your journal back. Choose a passphrase to seal it with. ${KEEP_IT}`,
  again: "Each backup asks for your passphrase, so that you know you can still open it.",
  forgotten: `Your older backups will still need the old passphrase. Choose a new one for this and later backups. ${KEEP_IT}`,
};

export default function SaveBackup(): ReactNode {
  return (
    <LoadedPage query={useKnownPassphrase()} noun="setting">
      {({ check }) => <BackupForm known={check} />}
    </LoadedPage>
  );
}

function BackupForm({ known }: { known: PassphraseCheck | null }): ReactNode {
  const saving = useSaveBackup();
  const [ask, setAsk] = useState<keyof typeof introductions>(known ? "again" : "first");
  const isNew = ask !== "again";
  const form = usePassphraseForm(isNew, saving.saveSealed(isNew ? null : known));

  function switchPassphrase(): void {
    form.clear();
    setAsk(isNew ? "again" : "forgotten");
  }

  return (
    <SavingPage title="Save a backup" kind="backup" saving={saving} onSave={form.submit}>
      <Text color="secondary">{introductions[ask]}</Text>
      <PassphraseFields key={ask} form={form}>
        {known && (
          <TextButton
            label={isNew ? "Use the old one" : "I forgot it"}
            onPress={switchPassphrase}
          />
        )}
      </PassphraseFields>
    </SavingPage>
  );
}
