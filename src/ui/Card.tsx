import { Children, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { radius, space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.sides, styles.top, styles.bottom, styles.padded, style]} />
  );
}

interface SliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a card, so that a list can draw a long card a row at a time. */
export function CardSlice({ isFirst, isLast, children }: SliceProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst && styles.top, isLast && styles.bottom]}>
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}

/** A card of rows with hairlines between them. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sides: {
    backgroundColor: colors.card,
    borderColor: colors.cardEdge,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: space.card,
  },
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    paddingTop: space.tiny,
  },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    paddingBottom: space.tiny,
  },
  padded: { paddingTop: space.card, paddingBottom: space.card, gap: space.gap },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));
