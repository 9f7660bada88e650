import type { ReactNode } from "react";
import { type ContactKind, countedContacts, type KindCount } from "@/domain/contacts";
import type { ColorName } from "@/theme/colors";
import { Chip } from "@/ui/Chip";
import { Column, Row } from "@/ui/Layout";
import { ShareBar } from "@/ui/ShareBar";

const kindColors: Record<ContactKind, ColorName> = {
  call: "steady",
  message: "distant",
  visit: "active",
  letter: "farewell",
  other: "drifting",
};

export function KindMix({ counts }: { counts: KindCount[] }): ReactNode {
  return (
    <Column gap="small">
      <ShareBar shares={counts.map(({ kind, count }) => ({ color: kindColors[kind], count }))} />
      <Row gap="tiny" wrap>
        {counts.map((one) => (
          <Chip key={one.kind} dot={kindColors[one.kind]} label={countedContacts(one)} />
        ))}
      </Row>
    </Column>
  );
}
