import type { ReactNode } from "react";
import { Page } from "@/components/common/Page";
import { Working } from "@/components/settings/Working";
import { describeContents } from "@/domain/backup/contents";
import { dayOf } from "@/domain/days";
import { formatFullDate } from "@/domain/wording";
import { useRestoreBackup } from "@/hooks/backup";
import { useCloseScreen } from "@/hooks/navigation";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";
import { Text } from "@/ui/Text";

export default function RestoreBackup(): ReactNode {
  const { phase, choose, replace } = useRestoreBackup();
  const close = useCloseScreen();
  return (
    <Page overline="Settings" title="Restore a backup">
      <ScrollBody>
        {phase.name === "ready" && (
          <Notice
            icon="folder-open-outline"
            title="Find your backup"
            message="Its folder’s name starts with “Stillnear backup”. You will see what it holds before anything changes."
          >
            <Button label="Choose the folder" onPress={choose} />
          </Notice>
        )}
        {phase.name === "checking" && <Working title="Checking the backup" />}
        {phase.name === "checked" && (
          <Notice
            icon="book-outline"
            title={`Saved on ${formatFullDate(dayOf(phase.checked.contents.savedAt))}`}
            message={`It holds ${describeContents(phase.checked.contents)}`}
          >
            <Text centered>
              Restoring replaces everything that is in Stillnear on this phone now. This cannot be
              undone.
            </Text>
            <Button
              label="Replace my journal"
              emphasis="danger"
              onPress={() => replace(phase.checked)}
            />
            <Button label="Cancel" emphasis="quiet" onPress={close} />
          </Notice>
        )}
        {phase.name === "working" && (
          <Working title="Restoring your journal" progress={phase.progress} />
        )}
        {phase.name === "done" && (
          <Notice
            icon="checkmark-outline"
            title="Your journal is back"
            message={`Restored ${describeContents(phase.contents)}`}
          >
            <Button label="Done" onPress={close} />
          </Notice>
        )}
      </ScrollBody>
    </Page>
  );
}
