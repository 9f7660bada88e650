import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { hideNote } from "@/actions/reports/hideNote";
import { HIDDEN_FOR_DAYS, type NoteKind, type PatternNote } from "@/domain/reports/patternNotes";
import { useNextStep } from "@/hooks/reports";
import { useAction } from "@/hooks/useAction";
import { showToast } from "@/state/toast";
import { space } from "@/theme/metrics";
import { TextButton } from "@/ui/Button";
import { type IconName, IconTile } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

export const noteIcons: Record<NoteKind, IconName> = {
  "birthday-soon": "gift-outline",
  "longest-quiet": "hourglass-outline",
  "missed-birthday": "gift-outline",
  drifting: "boat-outline",
  cooling: "thermometer-outline",
  "often-but-cool": "cloudy-outline",
  "frequency-fell": "trending-down-outline",
  "only-messages": "chatbubbles-outline",
  "unsaid-words": "chatbox-ellipses-outline",
  "interval-too-short": "timer-outline",
  "back-in-touch": "trending-up-outline",
  warming: "sunny-outline",
};

export function NoteRow({ note }: { note: PatternNote }): ReactNode {
  const takeStep = useNextStep();
  const putAway = useAction(hideNote);

  async function hide(): Promise<void> {
    if ((await putAway(note.personId, note.kind)).ok)
      showToast(`Hidden for ${HIDDEN_FOR_DAYS} days`);
  }

  return (
    <Row style={styles.row}>
      <IconTile name={noteIcons[note.kind]} />
      <Column gap="none" grow>
        <Text variant="rowTitle">{note.title}</Text>
        <Text variant="caption">{note.evidence}</Text>
        <Row style={styles.actions}>
          <TextButton label={note.step.label} color="text" onPress={() => takeStep(note)} />
          <TextButton
            label="Hide"
            spokenLabel={`Hide: ${note.title}`}
            color="caption"
            onPress={hide}
          />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingTop: space.gap },
  actions: { justifyContent: "space-between" },
});
