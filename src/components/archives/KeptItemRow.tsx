import { router } from "expo-router";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { closeItem } from "@/actions/archives/closeItem";
import type { FarewellReason } from "@/domain/archives";
import { type KeptItem, wasLeftOpen } from "@/domain/archiveSnapshots";
import { type ClosingKind, likelyClosings } from "@/domain/closings";
import { dayToText } from "@/domain/days";
import { closingLabel, endingOf } from "@/domain/snapshotWording";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/state/now";
import { showToast } from "@/state/toast";
import { space } from "@/theme/metrics";
import { TextButton } from "@/ui/Button";
import { ChoicePill } from "@/ui/ChoicePill";
import { Icon } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

const FOLDED_LINES = 2;
const FOLDS_ABOVE_CHARACTERS = 160;

interface Props {
  archiveId: string;
  reason: FarewellReason;
  hasLetter: boolean;
  item: KeptItem;
}

// Nothing else of an item can change.
const looksTheSame = (a: Props, b: Props): boolean =>
  a.reason === b.reason && a.hasLetter === b.hasLetter && a.item.closing === b.item.closing;

export const KeptItemRow = memo(function KeptItemRow(props: Props): ReactNode {
  const { archiveId, reason, item } = props;
  const { text, privateNote = "", closing, place } = item;
  const ending = endingOf(item, reason);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isFolded = !isUnfolded && privateNote.length > FOLDS_ABOVE_CHARACTERS;
  const words = (
    <Column gap="none" grow>
      <Text>{text}</Text>
      {privateNote !== "" && (
        <Text color="secondary" numberOfLines={isFolded ? FOLDED_LINES : undefined}>
          {privateNote}
        </Text>
      )}
      {ending !== "" && <Text variant="caption">{ending}</Text>}
    </Column>
  );

  return (
    <>
      {wasLeftOpen(item) ? (
        <Touchable
          accessibilityHint="Sets how and when it ended"
          onPress={() =>
            router.navigate(
              `/archives/${archiveId}/closing?tracker=${place.tracker}&item=${place.item}`,
            )
          }
        >
          <Row style={styles.row}>
            {words}
            <Icon name="chevron-forward" size={18} color="caption" />
          </Row>
        </Touchable>
      ) : (
        <Row style={styles.row}>{words}</Row>
      )}
      {isFolded && (
        <Row style={styles.unfold}>
          <TextButton label="Read the whole note" onPress={() => setIsUnfolded(true)} />
        </Row>
      )}
      {wasLeftOpen(item) && !closing && <ClosingOffers {...props} />}
    </>
  );
}, looksTheSame);

function ClosingOffers({ archiveId, reason, hasLetter, item }: Props): ReactNode {
  const today = useToday();
  const close = useAction(closeItem);

  async function closeAs(kind: ClosingKind): Promise<void> {
    const closing = { kind, on: dayToText(today) };
    if (!(await close(archiveId, item.place, closing)).ok) return;
    showToast("Closed with today’s date.", {
      label: "Undo",
      onPress: () => close(archiveId, item.place, null),
    });
  }

  return (
    <Row gap="small" wrap style={styles.offers}>
      {likelyClosings(item.kind, hasLetter).map((kind) => (
        <ChoicePill
          key={kind}
          label={closingLabel(kind, reason)}
          spokenLabel={`${closingLabel(kind, reason)}: ${item.text}`}
          onPress={() => closeAs(kind)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.gap },
  unfold: { marginTop: -space.gap },
  offers: { marginTop: -space.tiny, paddingBottom: space.gap },
});
