import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { hideNote, showNotesAgain } from "@/actions/reports/hideNote";
import type { PatternNote } from "@/domain/reports/patternNotes";
import type { PersonReport } from "@/domain/reports/personReport";
import { useAction } from "@/hooks/useAction";
import { useNextStep } from "@/hooks/useNextStep";
import { useReachOut } from "@/hooks/useReachOut";
import { space } from "@/theme/metrics";
import { TextButton } from "@/ui/Button";
import { IconTile } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { HideButton } from "./HideButton";
import { noteIcons } from "./noteIcons";

interface Props {
  note: PatternNote;
  person: PersonReport["person"];
}

export function NoteRow({ note, person }: Props): ReactNode {
  const hide = useAction(hideNote);
  const showAgain = useAction(showNotesAgain);
  return (
    <Row style={styles.row}>
      <IconTile name={noteIcons[note.kind]} />
      <Column gap="none" grow>
        <Text variant="rowTitle">{note.title}</Text>
        <Text variant="caption">{note.evidence}</Text>
        {note.step.does === "set-interval" && (
          <Text variant="caption">A new interval redraws the chart.</Text>
        )}
        <Row gap="none" wrap style={styles.actions}>
          <StepButtons note={note} person={person} />
          <HideButton
            title={note.title}
            hide={() => hide(person.id, note.kind)}
            undo={() => showAgain(person.id, note.kind)}
          />
        </Row>
      </Column>
    </Row>
  );
}

function StepButtons({ note: { step }, person }: Props): ReactNode {
  const takeStep = useNextStep(person);
  const reachOut = useReachOut(person);
  if (step.does !== "reach-out" || person.phone === "")
    return <TextButton label={step.label} color="text" onPress={() => takeStep(step)} />;
  return (
    <Row gap="none" wrap style={styles.ways}>
      <TextButton label="Call them" color="text" onPress={() => reachOut("call")} />
      <TextButton label="Message" color="text" onPress={() => reachOut("message")} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingTop: space.gap },
  actions: { justifyContent: "space-between", columnGap: space.screen },
  ways: { maxWidth: "100%", columnGap: space.screen },
});
