import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { countedContacts } from "@/domain/contacts";
import type { KindFeeling } from "@/domain/reports/personReport";
import { capitalized, formatTenths } from "@/domain/wording";
import { space } from "@/theme/metrics";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { WarmthBar } from "./Bar";

export function KindFeelings({ kinds }: { kinds: KindFeeling[] }): ReactNode {
  return kinds.map((one) => (
    <Column key={one.kind} gap="tiny" accessible>
      <Row gap="none" wrap style={styles.words}>
        <Text variant="link">{countedContacts(one)}</Text>
        <Text variant="caption">
          {capitalized(one.felt)} · {formatTenths(one.meanWarmth)}
        </Text>
      </Row>
      <WarmthBar mean={one.meanWarmth} />
    </Column>
  ));
}

const styles = StyleSheet.create({
  words: { justifyContent: "space-between", columnGap: space.gap },
});
