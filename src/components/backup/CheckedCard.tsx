import type { ReactNode } from "react";
import { type BackupContents, describeContents, describeSavedAt } from "@/domain/backup/contents";
import { counted } from "@/domain/wording";
import { useIs24Hours } from "@/state/now";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

interface Props {
  contents: BackupContents;
  warning: string | null;
  children: ReactNode;
}

/** What a backup's folder was found to hold. */
export function CheckedCard({ contents, warning, children }: Props): ReactNode {
  const is24Hours = useIs24Hours();
  const isWhole = contents.missingPhotos === 0;
  return (
    <Notice
      icon="book-outline"
      title={isWhole ? "This backup is whole" : "This backup lacks photos"}
      message={`Saved on ${describeSavedAt(contents.savedAt, is24Hours)}. It holds ${describeContents(contents)}.`}
    >
      {!isWhole && (
        <Text color="danger" centered>
          The folder lacks {counted(contents.missingPhotos, "photo")}: missing, damaged or still in
          the cloud. Any that this phone does not have will show as a placeholder.
        </Text>
      )}
      {warning !== null && <Text centered>{warning}</Text>}
      {children}
    </Notice>
  );
}
