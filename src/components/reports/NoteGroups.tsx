import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import type { NoteGroup } from "@/domain/reports/noteGroups";
import { TextButton } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { LinkRow } from "@/ui/LinkRow";
import { noteIcons } from "./noteIcons";
import { openReport } from "./PersonRows";

export function NoteGroups({ groups }: { groups: NoteGroup[] }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = groups.filter(({ isFolded }) => showsAll || !isFolded);
  return (
    <RowCard>
      {shown.map((group) => (
        <LinkRow
          key={group.kind}
          icon={noteIcons[group.kind]}
          title={group.title}
          detail={group.detail}
          onPress={() => open(group)}
        />
      ))}
      {shown.length < groups.length && (
        <TextButton label={`Show all ${groups.length}`} onPress={() => setShowsAll(true)} />
      )}
    </RowCard>
  );
}

function open({ kind, notes: [first, second] }: NoteGroup): void {
  if (first && !second) openReport(first.person.id);
  else router.navigate(`/patterns/${kind}`);
}
