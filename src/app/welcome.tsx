import { type ReactNode, useState } from "react";
import { finishWelcome } from "@/actions/settings/finishWelcome";
import { RestoreInPlace } from "@/components/recovery/RestoreInPlace";
import { useAllowNotifications } from "@/hooks/reminders";
import { useAction } from "@/hooks/useAction";
import { Button, TextButton } from "@/ui/Button";
import { IconTile } from "@/ui/Icon";
import { Column } from "@/ui/Layout";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { CenteredScreen } from "@/ui/Screen";

export default function Welcome(): ReactNode {
  const [step, setStep] = useState<"greeting" | "restore" | "notifications">("greeting");
  const begin = (): void => setStep("notifications");

  if (step === "restore")
    return <RestoreInPlace warning={null} onDone={begin} onCancel={() => setStep("greeting")} />;
  return (
    <CenteredScreen>
      {step === "greeting" ? (
        <Greeting onBegin={begin} onRestore={() => setStep("restore")} />
      ) : (
        <NotificationRequest />
      )}
    </CenteredScreen>
  );
}

function Greeting({
  onBegin,
  onRestore,
}: {
  onBegin: () => void;
  onRestore: () => void;
}): ReactNode {
  return (
    <Notice
      icon="heart-outline"
      title="Welcome to Stillnear"
      message="A private journal for the people who matter to you."
    >
      <Column gap="none">
        <ListRow
          leading={<IconTile name="pulse-outline" />}
          title="Notice in time"
          detail="See when a bond is going quiet."
        />
        <ListRow
          leading={<IconTile name="checkmark-circle-outline" />}
          title="Say what is unsaid"
          detail="Keep words and plans for later."
        />
        <ListRow
          leading={<IconTile name="leaf-outline" />}
          title="Honor those who are gone"
          detail="Keep a letter, photos and dates together."
        />
        <ListRow
          leading={<IconTile name="lock-closed-outline" />}
          title="Yours alone"
          detail="No account. It stays on this phone."
        />
      </Column>
      <Button label="Begin" onPress={onBegin} />
      <TextButton label="Restore a backup" onPress={onRestore} />
    </Notice>
  );
}

function NotificationRequest(): ReactNode {
  const allowNotifications = useAllowNotifications();
  const complete = useAction(finishWelcome);

  async function allow(): Promise<void> {
    await allowNotifications();
    await complete();
  }

  return (
    <Notice
      icon="notifications-outline"
      title="A gentle nudge"
      message="Stillnear can remind you when it has been a while since you talked with someone. You choose how long a while is."
    >
      <Button label="Allow notifications" onPress={allow} />
      <Button label="Not now" emphasis="quiet" onPress={complete} />
    </Notice>
  );
}
