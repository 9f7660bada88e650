import { type ReactNode, useState } from "react";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { Page } from "@/components/common/Page";
import { tidyLine } from "@/domain/text";
import { useCloseScreen } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { showToast } from "@/state/toast";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ScrollBody } from "@/ui/ScrollBody";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

export default function DeleteAllData(): ReactNode {
  const [typed, setTyped] = useState("");
  const remove = useAction(deleteAllData);
  const close = useCloseScreen();
  const isConfirmed = tidyLine(typed) === "DELETE";

  async function deleteAndLeave(): Promise<void> {
    if (!(await remove()).ok) return;
    showToast("All data has been deleted");
    close();
  }

  return (
    <Page overline="Settings" title="Delete all data">
      <ScrollBody
        footer={
          <Button
            label="Delete everything"
            icon="trash-outline"
            emphasis="danger"
            disabled={!isConfirmed}
            onPress={deleteAndLeave}
          />
        }
      >
        <Card>
          <Text variant="heading">This cannot be undone</Text>
          <Text color="secondary">
            Every person, contact, tracker, archive, draft and photo in Stillnear is deleted from
            this phone, and the settings are reset.
          </Text>
          <Text color="secondary">
            The app lock, your phone’s photo library and any backups that you saved stay as they
            are.
          </Text>
        </Card>
        <TextField
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </ScrollBody>
    </Page>
  );
}
