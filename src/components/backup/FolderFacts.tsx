import type { ReactNode } from "react";
import type { BackupKind } from "@/domain/backup/folderName";
import { RowCard } from "@/ui/Card";
import { type IconName, IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

interface Fact {
  icon: IconName;
  title: string;
  detail: string;
}

const OUT_OF_REACH: Fact = {
  icon: "trash-outline",
  title: "“Delete all data” does not reach it",
  detail: "Delete the folder yourself when you no longer want it.",
};

const facts: Record<BackupKind, Fact[]> = {
  backup: [
    {
      icon: "lock-closed-outline",
      title: "Only the passphrase opens it",
      detail: "Your words and photos are encrypted, so it can be kept in a cloud folder.",
    },
    OUT_OF_REACH,
  ],
  "readable copy": [
    {
      icon: "lock-open-outline",
      title: "It is not encrypted",
      detail: "Anyone who can open the folder can read your journal and see its photos.",
    },
    {
      icon: "cloud-outline",
      title: "A cloud folder would upload it",
      detail: "Stillnear itself uploads nothing.",
    },
    OUT_OF_REACH,
  ],
};

/** What to know about this kind of copy before saving one. */
export function FolderFacts({ kind }: { kind: BackupKind }): ReactNode {
  return (
    <RowCard>
      {facts[kind].map(({ icon, ...words }) => (
        <ListRow key={icon} leading={<IconTile name={icon} />} {...words} />
      ))}
    </RowCard>
  );
}
