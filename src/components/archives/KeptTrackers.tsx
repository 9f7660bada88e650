import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Archive } from "@/domain/archives";
import { groupSnapshot } from "@/domain/archiveSnapshots";
import { space } from "@/theme/metrics";
import { RowCard } from "@/ui/Card";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Folded } from "./Folded";
import { KeptItemRow } from "./KeptItemRow";

const SHOWN_AT_FIRST = 12;

/** The snapshot of a person's trackers: every item, under its tracker's title. */
export function KeptTrackers({
  archive: { id, reason, letter, trackerSnapshot },
}: {
  archive: Archive;
}): ReactNode {
  return groupSnapshot(trackerSnapshot, reason).map(({ heading, items }) => (
    <Section key={heading} title={heading}>
      <Folded all={items} atFirst={SHOWN_AT_FIRST}>
        {(shown) => (
          <RowCard>
            {shown.map((item, index) => (
              <View key={index}>
                {item.place.tracker !== shown[index - 1]?.place.tracker && (
                  <Text variant="link" color="secondary" style={styles.trackerTitle}>
                    {item.trackerTitle}
                  </Text>
                )}
                <KeptItemRow archiveId={id} reason={reason} hasLetter={letter !== ""} item={item} />
              </View>
            ))}
          </RowCard>
        )}
      </Folded>
    </Section>
  ));
}

const styles = StyleSheet.create({
  trackerTitle: { marginTop: space.gap, marginBottom: -space.small },
});
