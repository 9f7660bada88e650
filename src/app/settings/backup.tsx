import type { ReactNode } from "react";
import { Page } from "@/components/common/Page";
import { Working } from "@/components/settings/Working";
import { describeContents } from "@/domain/backup/contents";
import { backupFolderName } from "@/domain/backup/journalFile";
import { useSaveBackup } from "@/hooks/backup";
import { useCloseScreen } from "@/hooks/navigation";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";
import { Text } from "@/ui/Text";

export default function SaveBackup(): ReactNode {
  const { phase, start } = useSaveBackup();
  const close = useCloseScreen();
  return (
    <Page overline="Settings" title="Save a backup">
      <ScrollBody
        footer={phase.name === "ready" && <Button label="Choose where to save" onPress={start} />}
      >
        {phase.name === "ready" && <BeforeSaving />}
        {phase.name === "working" && (
          <Working title="Saving your backup" progress={phase.progress} />
        )}
        {phase.name === "done" && (
          <Notice
            icon="checkmark-outline"
            title="Backup saved"
            message={`“${backupFolderName(phase.contents.savedAt)}” holds ${describeContents(phase.contents)}`}
          >
            <Button label="Done" onPress={close} />
          </Notice>
        )}
      </ScrollBody>
    </Page>
  );
}

function BeforeSaving(): ReactNode {
  return (
    <>
      <Text color="secondary">
        Stillnear stays out of your phone’s cloud backup. If this phone is lost, a backup that you
        saved is the only way to get your journal back.
      </Text>
      <RowCard>
        <ListRow
          leading={<IconTile name="lock-open-outline" />}
          title="It is not encrypted"
          detail="Anyone who can open the folder can read your journal and see its photos."
        />
        <ListRow
          leading={<IconTile name="cloud-outline" />}
          title="A cloud folder would upload it"
          detail="Stillnear itself uploads nothing."
        />
        <ListRow
          leading={<IconTile name="trash-outline" />}
          title="“Delete all data” does not reach it"
          detail="Delete the folder yourself when you no longer want it."
        />
      </RowCard>
    </>
  );
}
