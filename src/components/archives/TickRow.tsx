import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/metrics";
import { CheckMark } from "@/ui/Checkbox";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  words: string;
  /** Where the words come from. */
  source: string;
  isChosen: boolean;
  onChange: (isChosen: boolean) => unknown;
}

/** Something that the user once wrote, offered for the archive. */
export function TickRow({ words, source, isChosen, onChange }: Props): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isChosen} onPress={() => onChange(!isChosen)}>
      <Row style={styles.row}>
        <CheckMark checked={isChosen} />
        <Column gap="none" grow>
          <Text numberOfLines={4}>{words}</Text>
          <Text variant="caption">{source}</Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.gap },
});
