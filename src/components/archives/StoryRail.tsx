import { router } from "expo-router";
import type { ReactNode } from "react";
import type { StoryEntry } from "@/domain/archiveMoments";
import { anniversaryOf } from "@/domain/keyDates";
import { dotted } from "@/domain/wording";
import { useToday } from "@/state/now";
import { Rail } from "@/ui/Rail";
import { Folded } from "./Folded";

const SHOWN_AT_FIRST = 50;

interface Props {
  archiveId: string;
  story: StoryEntry[];
}

export function StoryRail({ archiveId, story }: Props): ReactNode {
  const today = useToday();

  function detailOf(entry: StoryEntry): string {
    if (entry.type === "moment") return entry.when;
    const remembered = entry.isRemembered ? "Remembered each year" : null;
    return dotted(entry.when, anniversaryOf(entry.date, today) ?? remembered);
  }

  function edit(entry: StoryEntry): void {
    if (entry.type === "moment") router.navigate(`/moments/${entry.id}`);
    else router.navigate(`/archives/${archiveId}/key-date?index=${entry.index}`);
  }

  if (story.length === 0) return null;
  return (
    <Folded all={story} atFirst={SHOWN_AT_FIRST}>
      {(shown) => (
        <Rail
          stops={shown.map((entry) => ({
            color: "farewell",
            title: entry.text,
            detail: detailOf(entry),
            isQuoted: entry.type === "moment",
            onEdit: () => edit(entry),
          }))}
        />
      )}
    </Folded>
  );
}
