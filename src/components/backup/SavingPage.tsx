import type { ReactNode } from "react";
import { type BackupContents, describeContents } from "@/domain/backup/contents";
import { backupFolderName, type BackupKind } from "@/domain/backup/folderName";
import { capitalized, counted } from "@/domain/wording";
import type { Saving } from "@/hooks/backup/useSaveBackup";
import { useCloseScreen } from "@/hooks/navigation";
import { Button } from "@/ui/Button";
import { Column } from "@/ui/Layout";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";
import { Text } from "@/ui/Text";
import { Page } from "../common/Page";
import { FolderFacts } from "./FolderFacts";
import { WorkCard } from "./WorkCard";
import { WorkFailure } from "./WorkFailure";

interface Props {
  title: string;
  kind: BackupKind;
  saving: Saving;
  onSave: () => unknown;
  /** What to know and fill in first. */
  children: ReactNode;
}

/** The page on which a backup or a readable copy is saved: before, during and after. */
export function SavingPage({ title, kind, saving, onSave, children }: Props): ReactNode {
  const { work, saved, hasPlace } = saving;
  const isReady = !work.step && !saved;
  const label = hasPlace ? "Save the backup" : "Choose where to save";
  return (
    <Page overline="Your data" title={title}>
      <ScrollBody footer={isReady && <Button label={label} onPress={onSave} />}>
        {work.failure !== null && <WorkFailure message={work.failure} />}
        {isReady && children}
        {isReady && <FolderFacts kind={kind} />}
        <WorkCard title={`Saving your ${kind}`} work={work} />
        {saved && !work.step && <Saved kind={kind} contents={saved} />}
      </ScrollBody>
    </Page>
  );
}

function Saved({ kind, contents }: { kind: BackupKind; contents: BackupContents }): ReactNode {
  const close = useCloseScreen();
  const { savedAt, missingPhotos } = contents;
  return (
    <Notice
      icon="checkmark-outline"
      title={`${capitalized(kind)} saved`}
      message={`It was read back and checked. It holds ${describeContents(contents)}.`}
    >
      {missingPhotos > 0 && (
        <Text centered>
          It lacks {counted(missingPhotos, "photo that is", "photos that are")} missing or damaged
          on this phone.
        </Text>
      )}
      <Column gap="none">
        <Text variant="caption" centered>
          Keep its folder somewhere other than this phone:
        </Text>
        <Text variant="label" centered>
          {backupFolderName(kind, savedAt)}
        </Text>
      </Column>
      <Button label="Done" onPress={close} />
    </Notice>
  );
}
