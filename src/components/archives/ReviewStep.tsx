import type { ReactNode } from "react";
import type { Archive } from "@/domain/archives";
import { dedicationOf } from "@/domain/farewellWording";
import { countCharacters, tidyText } from "@/domain/text";
import { counted } from "@/domain/wording";
import { usePhotos } from "@/hooks/photos";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { Card, RowCard } from "@/ui/Card";
import { LinkRow } from "@/ui/LinkRow";
import { Text } from "@/ui/Text";

const soFar = (count: number, noun: string): string =>
  count === 0 ? "None yet" : counted(count, noun);

export function ReviewStep({
  archive,
  writer: { words, goTo },
}: {
  archive: Archive;
  writer: ArchiveWriter;
}): ReactNode {
  const photos = usePhotos(archive.id).data ?? [];
  return (
    <>
      <Card>
        <Text variant="overline">When you save</Text>
        {archive.personId !== null && (
          <Text>
            Their stage becomes Farewell, and reminders about them stop. The archive keeps a copy of
            their trackers and of your time together, as they are today.
          </Text>
        )}
        <Text>You can still change the title, letter, dates and photos afterwards.</Text>
      </Card>
      <RowCard>
        <LinkRow
          icon="leaf-outline"
          title={words.title}
          detail={dedicationOf(words)}
          onPress={() => goTo("title")}
        />
        <LinkRow
          icon="mail-open-outline"
          title="Letter"
          detail={soFar(countCharacters(tidyText(words.letter)), "character")}
          onPress={() => goTo("letter")}
        />
        <LinkRow
          icon="calendar-outline"
          title="Key dates"
          detail={soFar(archive.keyDates.length, "date")}
          onPress={() => goTo("dates")}
        />
        <LinkRow
          icon="images-outline"
          title="Photos"
          detail={soFar(photos.length, "photo")}
          onPress={() => goTo("photos")}
        />
      </RowCard>
    </>
  );
}
