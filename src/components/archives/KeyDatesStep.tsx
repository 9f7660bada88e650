import { router } from "expo-router";
import type { ReactNode } from "react";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { tellStory } from "@/domain/archiveMoments";
import type { Archive } from "@/domain/archives";
import { formatKeyDate } from "@/domain/keyDates";
import { type OfferedDate, offeredDates } from "@/domain/offeredDates";
import { useArchivePerson } from "@/hooks/archives";
import { useAction } from "@/hooks/useAction";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { StoryRail } from "./StoryRail";

export function KeyDatesStep({ archive }: { archive: Archive }): ReactNode {
  const { id, keyDates, reason } = archive;
  const person = useArchivePerson(archive).data;
  const offers = person === undefined ? [] : offeredDates(reason, person, keyDates);
  return (
    <>
      <StoryRail archiveId={id} story={tellStory(keyDates, [])} />
      <Button
        label="Add a date"
        icon="add"
        emphasis="quiet"
        onPress={() => router.navigate(`/archives/${id}/key-date`)}
      />
      {offers.length > 0 && (
        <Section title="You could add">
          <RowCard>
            {offers.map((offer) => (
              <OfferRow key={offer.label} archiveId={id} {...offer} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}

function OfferRow({ archiveId, label, date }: OfferedDate & { archiveId: string }): ReactNode {
  const saveChange = useAction(changeKeyDates);
  const detail = date === null ? "Choose a day or a year" : formatKeyDate(date);

  async function add(): Promise<void> {
    if (date !== null) await saveChange(archiveId, { add: { label, date } });
    else router.navigate(`/archives/${archiveId}/key-date?label=${encodeURIComponent(label)}`);
  }

  return (
    <ListRow
      title={label}
      detail={detail}
      trailing={<Icon name="add" color="secondary" />}
      spokenLabel={`Add ${label}, ${detail}`}
      onPress={add}
    />
  );
}
