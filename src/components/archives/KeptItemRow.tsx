import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { closeItem } from "@/actions/archives/closeItem";
import type { Archive } from "@/domain/archives";
import { type KeptItem, wasLeftOpen } from "@/domain/archiveSnapshots";
import { type ClosingKind, closingsFor } from "@/domain/closings";
import { dayToText } from "@/domain/days";
import { closingLabel, endingOf } from "@/domain/snapshotWording";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/state/now";
import { showToast } from "@/state/toast";
import { space } from "@/theme/metrics";
import { ChoicePill } from "@/ui/ChoicePill";
import { Icon } from "@/ui/Icon";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  archive: Archive;
  item: KeptItem;
}

export function KeptItemRow({ archive, item }: Props): ReactNode {
  const { text, privateNote, closing, place } = item;
  const ending = endingOf(item, archive.reason);
  const words = (
    <Column gap="none">
      <Text variant="letter">{text}</Text>
      {privateNote ? <Text color="secondary">{privateNote}</Text> : null}
      {ending !== "" && <Text variant="caption">{ending}</Text>}
    </Column>
  );

  if (!closing) {
    return (
      <Column gap="small" style={styles.row}>
        {words}
        {wasLeftOpen(item) && <ClosingOffers archive={archive} item={item} />}
      </Column>
    );
  }
  return (
    <Touchable
      accessibilityHint="Changes how it ended, or opens it again"
      onPress={() =>
        router.navigate(
          `/archives/${archive.id}/closing?tracker=${place.tracker}&item=${place.item}`,
        )
      }
    >
      <Row style={styles.row}>
        <Column grow>{words}</Column>
        <Icon name="chevron-forward" size={18} color="caption" />
      </Row>
    </Touchable>
  );
}

function ClosingOffers({ archive: { id, reason }, item }: Props): ReactNode {
  const today = useToday();
  const close = useAction(closeItem);

  async function closeAs(kind: ClosingKind): Promise<void> {
    const closing = { kind, on: dayToText(today) };
    if (!(await close(id, item.place, closing)).ok) return;
    showToast("Kept with today’s date.", {
      label: "Undo",
      onPress: () => close(id, item.place, null),
    });
  }

  return (
    <Row gap="small" wrap>
      {closingsFor[item.kind].map((kind) => (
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
});
