import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useNextTimeItems } from "@/hooks/trackerItems";
import { useLingering } from "@/hooks/useLingering";
import { themedStyles } from "@/theme/themed";
import { MoreItems } from "./MoreItems";
import { WaitingRow } from "./WaitingRow";

const SHOWN_AT_FIRST = 4;

/** What to bring up with someone, as rows for a card. Each has a hairline above it. */
export function NextTimeItems({ personId }: { personId: string }): ReactNode {
  const styles = useStyles();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const { shown, hold } = useLingering(useNextTimeItems(personId).data ?? []);
  if (shown.length === 0) return null;

  return (
    <View>
      {shown.slice(0, limit).map(({ row, isTicked }) => (
        <View key={row.id} style={styles.divided}>
          <WaitingRow item={row} isTicked={isTicked} onTick={hold} />
        </View>
      ))}
      {shown.length > limit && (
        <View style={styles.divided}>
          <MoreItems shown={limit} total={shown.length} onShow={setLimit} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));
