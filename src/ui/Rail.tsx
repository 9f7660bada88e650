import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { CardSlice } from "./Card";
import { Dot } from "./Chip";
import { Column, Row } from "./Layout";
import { ListRow } from "./ListRow";

interface Stop {
  color: ColorName;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

/** Dated events as dots on a line. */
export function Rail({ stops }: { stops: Stop[] }): ReactNode {
  const styles = useStyles();
  return (
    <CardSlice isFirst isLast>
      {stops.map(({ color, ...row }, index) => (
        <Row key={index}>
          <Column gap="tiny" style={styles.track}>
            <View style={[styles.stretch, index > 0 && styles.drawn]} />
            <Dot color={color} />
            <View style={[styles.stretch, index < stops.length - 1 && styles.drawn]} />
          </Column>
          <Column grow>
            <ListRow {...row} />
          </Column>
        </Row>
      ))}
    </CardSlice>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { alignSelf: "stretch", alignItems: "center", paddingHorizontal: space.tiny },
  stretch: { flex: 1, width: 2 },
  drawn: { backgroundColor: colors.line },
}));
