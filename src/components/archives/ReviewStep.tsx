import type { ReactNode } from "react";
import type { DraftStep } from "@/domain/archives";
import { dedicationOf } from "@/domain/farewellWording";
import { countCharacters, tidyText } from "@/domain/text";
import { counted, dotted } from "@/domain/wording";
import { Card, RowCard } from "@/ui/Card";
import { LinkRow } from "@/ui/LinkRow";
import { Text } from "@/ui/Text";
import type { ArchiveContents } from "./WithHoldings";

const soFar = (count: number, noun: string): string =>
  count === 0 ? "None yet" : counted(count, noun);

interface Props extends ArchiveContents {
  goTo: (step: DraftStep) => void;
}

export function ReviewStep({ archive, holdings, defaults, goTo }: Props): ReactNode {
  return (
    <>
      {archive.personId !== null && (
        <Card>
          <Text variant="overline">When you save</Text>
          <Text>
            Their stage becomes Farewell, and reminders about them stop. The archive keeps a copy of
            their trackers as they are today.
          </Text>
        </Card>
      )}
      <RowCard>
        <LinkRow
          icon="leaf-outline"
          title={archive.title}
          detail={dotted(dedicationOf(archive), archive.isCovered ? "Kept covered" : null)}
          onPress={() => goTo("title")}
        />
        <LinkRow
          icon="mail-open-outline"
          title="Letter"
          detail={soFar(countCharacters(tidyText(archive.letter)), "character")}
          onPress={() => goTo("letter")}
        />
        <LinkRow
          icon="calendar-outline"
          title="Key dates"
          detail={soFar(archive.keyDates.length, "date")}
          onPress={() => goTo("dates")}
        />
        <LinkRow
          icon="bookmark-outline"
          title="Moments"
          detail={soFar(holdings.moments.length + defaults.notes.length, "moment")}
          onPress={() => goTo("moments")}
        />
        <LinkRow
          icon="images-outline"
          title="Photos"
          detail={soFar(holdings.photos.length + defaults.photos.length, "photo")}
          onPress={() => goTo("photos")}
        />
      </RowCard>
      <Text variant="caption">Each of these can still be changed afterwards.</Text>
    </>
  );
}
