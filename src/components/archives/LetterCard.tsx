import { memo, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/metrics";
import { TextButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

const FOLDED_LINES = 8;
const FOLDS_ABOVE_CHARACTERS = 450;

export const LetterCard = memo(function LetterCard({ letter }: { letter: string }): ReactNode {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isFolded = !isUnfolded && letter.length > FOLDS_ABOVE_CHARACTERS;
  return (
    <Card style={isFolded && styles.folded}>
      <Text
        variant="letter"
        selectable={!isFolded}
        numberOfLines={isFolded ? FOLDED_LINES : undefined}
      >
        {letter}
      </Text>
      {isFolded && (
        <Row>
          <TextButton label="Read the whole letter" onPress={() => setIsUnfolded(true)} />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  folded: { gap: 0, paddingBottom: space.tiny },
});
