import type { ReactNode } from "react";
import {
  type ItemGroup,
  type Keepsake,
  type PartChoice,
  type PartName,
  PDF_PHOTO_LIMIT,
} from "@/domain/keepsake";
import { counted, formatNumber } from "@/domain/wording";
import { RowCard } from "@/ui/Card";
import type { IconName } from "@/ui/Icon";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";

interface Props {
  keepsake: Keepsake;
  choice: PartChoice;
  onChange: (choice: PartChoice) => void;
}

/** A switch for each part that the archive has. */
export function PartChoices({ keepsake, choice, onChange }: Props): ReactNode {
  const offered = rowsFor(keepsake).filter(([part]) => keepsake[part].length > 0);
  if (offered.length === 0) {
    return (
      <Text color="secondary">
        This archive has only its title so far, so the PDF will be a cover page.
      </Text>
    );
  }
  return (
    <>
      <Text color="secondary">
        Choose what goes in. A copy for someone else need not hold all that yours does.
      </Text>
      <RowCard>
        {offered.map(([part, icon, title, detail]) => (
          <SwitchRow
            key={part}
            icon={icon}
            title={title}
            detail={detail}
            value={choice[part]}
            onChange={(isChosen) => onChange({ ...choice, [part]: isChosen })}
          />
        ))}
      </RowCard>
    </>
  );
}

type PartRow = [part: PartName, icon: IconName, title: string, detail: string];

function rowsFor({ story, done, unfinished, photos, notes }: Keepsake): PartRow[] {
  return [
    ["cover", "image-outline", "Cover photo", "Above the title, on the first page"],
    ["letter", "mail-outline", "The letter", "In full"],
    [
      "story",
      "calendar-outline",
      "Key dates and moments",
      counted(story.length, "entry", "entries"),
    ],
    ["done", "chatbubble-outline", "What was said and shared", describeItems(done)],
    ["unfinished", "leaf-outline", "What stayed unfinished", describeItems(unfinished)],
    ["photos", "images-outline", "Photos", describePhotos(photos.length)],
    ["notes", "create-outline", "Later notes", counted(notes.length, "note")],
  ];
}

function describeItems(groups: ItemGroup[]): string {
  return `${counted(groups.flatMap(({ items }) => items).length, "item")}, without private notes`;
}

function describePhotos(count: number): string {
  if (count <= PDF_PHOTO_LIMIT) return counted(count, "photo");
  return `The first ${PDF_PHOTO_LIMIT} of ${formatNumber(count)}, which is as many as it can hold`;
}
