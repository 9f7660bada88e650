import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { radius, space } from "@/theme/metrics";
import { themedStyles, useColors } from "@/theme/themed";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Stop {
  color: ColorName;
  title: string;
  /** When it was. */
  detail: string;
  /** True where the title is something that the user wrote, not the name of an event. */
  isQuoted?: boolean;
  onEdit?: () => void;
}

/** Dated events as dots on a line. */
export function Rail({ stops }: { stops: Stop[] }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card style={styles.card}>
      {stops.map((stop, index) => {
        const isLast = index === stops.length - 1;
        const color = colors[stop.color];
        return (
          <Row key={index} style={styles.stop}>
            <Column gap="tiny" style={styles.track}>
              <View
                style={[
                  styles.dot,
                  { borderColor: color },
                  !stop.isQuoted && { backgroundColor: color },
                ]}
              />
              {!isLast && <View style={styles.line} />}
            </Column>
            <Column grow style={!isLast && styles.spaced}>
              <StopWords {...stop} />
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

function StopWords({ title, detail, isQuoted, onEdit }: Stop): ReactNode {
  const words = (
    <View>
      <Text variant="caption">{detail}</Text>
      <Text variant={isQuoted ? "letter" : "rowTitle"}>{title}</Text>
    </View>
  );
  if (!onEdit) return words;
  return (
    <Touchable accessibilityHint="Edits it" onPress={onEdit}>
      {words}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0 },
  stop: { alignItems: "stretch" },
  track: { alignItems: "center", paddingTop: 5 },
  dot: { width: 10, height: 10, borderWidth: 2, borderRadius: radius.round },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  spaced: { paddingBottom: space.card },
}));
