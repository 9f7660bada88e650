import type { ReactNode } from "react";
import { useRecovery } from "@/hooks/useRecovery";
import { useAnnouncement } from "@/ui/announcement";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { CenteredScreen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { LockCover } from "../settings/LockCover";
import { RestoreInPlace } from "./RestoreInPlace";

/** Takes the place of every screen while the journal is damaged. */
export function Recovery({ reopen }: { reopen: () => Promise<boolean> }): ReactNode {
  const {
    lock,
    isRestoring,
    hasTriedInVain,
    tryAgain,
    startAnew,
    beginRestore,
    restore,
    leaveRestore,
  } = useRecovery(reopen);
  const stillDamaged = hasTriedInVain ? "Your journal still cannot be read." : null;
  useAnnouncement(stillDamaged);
  return (
    <LockCover {...lock}>
      {isRestoring ? (
        <RestoreInPlace
          restore={restore}
          warning="The damaged files and their photos are set aside first, not deleted."
          onDone={() => void leaveRestore()}
          onCancel={() => void leaveRestore()}
        />
      ) : (
        <CenteredScreen>
          <Notice
            icon="bandage-outline"
            title="Your journal is damaged"
            message="Stillnear cannot read all of it. Whichever way you choose, the damaged files and your photos stay on this phone."
          >
            {stillDamaged && (
              <Text role="alert" color="danger" centered>
                {stillDamaged}
              </Text>
            )}
            {/* Not awaited: a prompt that never answers would leave its button busy for good. */}
            <Button label="Restore a backup" onPress={() => void beginRestore()} />
            <Button label="Try again" emphasis="quiet" onPress={tryAgain} />
            <Button label="Start a new journal" emphasis="quiet" onPress={() => void startAnew()} />
          </Notice>
        </CenteredScreen>
      )}
    </LockCover>
  );
}
