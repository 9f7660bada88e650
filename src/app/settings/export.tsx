import type { ReactNode } from "react";
import { SavingPage } from "@/components/backup/SavingPage";
import { useSaveBackup } from "@/hooks/backup/useSaveBackup";
import { Text } from "@/ui/Text";

export default function ExportReadableCopy(): ReactNode {
  const saving = useSaveBackup();
  return (
    <SavingPage
      title="Readable copy"
      kind="readable copy"
      saving={saving}
      onSave={saving.saveReadable}
    >
      <Text color="secondary">
        Your journal as a text file, beside your photos. It opens without Stillnear, and can be
        restored like a backup.
      </Text>
    </SavingPage>
  );
}
