import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { ActivityIndicator } from "react-native";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { Page } from "@/components/common/Page";
import { Working } from "@/components/settings/Working";
import { tidyLine } from "@/domain/text";
import { useCloseScreen } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useForgetJournal } from "@/hooks/useForgetJournal";
import { useStayAwake } from "@/hooks/useStayAwake";
import { useStayWhile } from "@/hooks/useStayWhile";
import { hideToast, showToast } from "@/state/toast";
import { useColors } from "@/theme/themed";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { ScrollBody } from "@/ui/ScrollBody";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

type Phase = "asking" | "working" | "deleted" | "files-remain";

export default function DeleteAllData(): ReactNode {
  const colors = useColors();
  const [phase, setPhase] = useState<Phase>("asking");
  const remove = useAction(deleteAllData);
  const forgetJournal = useForgetJournal();
  const close = useEffectEvent(useCloseScreen());
  useStayWhile(phase === "working");
  useStayAwake(phase === "working");

  // Only once the screen has been drawn again does its guard let it close.
  useEffect(() => {
    if (phase !== "deleted") return;
    showToast("All data has been deleted");
    close();
  }, [phase]);

  async function deleteEverything(): Promise<void> {
    // An Undo that is still on offer could bring something back.
    hideToast();
    setPhase("working");
    const outcome = await remove();
    if (outcome.ok) forgetJournal();
    setPhase(outcome.ok ? outcome.value : phase);
  }

  return (
    <Page overline="Your data" title="Delete all data">
      {phase === "asking" ? (
        <Confirmation onConfirm={deleteEverything} />
      ) : (
        <ScrollBody>
          {phase === "files-remain" ? (
            <Notice
              icon="alert-circle-outline"
              title="Some files are still on this phone"
              message="Your journal has been emptied, but at least one photo or damaged file could not be deleted. Restarting the phone may free it."
            >
              <Button label="Try again" onPress={deleteEverything} />
            </Notice>
          ) : (
            <Working title="Deleting everything">
              <ActivityIndicator aria-label="Working" color={colors.caption} />
            </Working>
          )}
        </ScrollBody>
      )}
    </Page>
  );
}

function Confirmation({ onConfirm }: { onConfirm: () => unknown }): ReactNode {
  const [typed, setTyped] = useState("");
  return (
    <ScrollBody
      footer={
        <Button
          label="Delete everything"
          icon="trash-outline"
          emphasis="danger"
          disabled={tidyLine(typed) !== "DELETE"}
          onPress={onConfirm}
        />
      }
    >
      <Card>
        <Text variant="heading">This cannot be undone</Text>
        <Text color="secondary">
          Every person, contact, tracker, archive, draft and photo in Stillnear is deleted from this
          phone, with any damaged files that were set aside. The settings are reset.
        </Text>
        <Text color="secondary">
          The app lock, your phone’s photo library, and any backups, readable copies or PDFs that
          you saved stay as they are.
        </Text>
      </Card>
      <TextField
        label="Type DELETE to confirm"
        hint="In capital letters."
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </ScrollBody>
  );
}
