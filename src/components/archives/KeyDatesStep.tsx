import { router } from "expo-router";
import type { ReactNode } from "react";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import type { Archive } from "@/domain/archives";
import { formatKeyDate, offeredKeyDates } from "@/domain/keyDates";
import { usePerson } from "@/hooks/people";
import { useAction } from "@/hooks/useAction";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { KeyDateRail } from "./KeyDateRail";

export function KeyDatesStep({ archive }: { archive: Archive }): ReactNode {
  const { id, keyDates, personId } = archive;
  return (
    <>
      {keyDates.length > 0 && (
        <KeyDateRail
          keyDates={keyDates}
          onEdit={(index) => router.navigate(`/archives/${id}/key-date?index=${index}`)}
        />
      )}
      <Button
        label="Add a date"
        icon="add"
        emphasis="quiet"
        onPress={() => router.navigate(`/archives/${id}/key-date`)}
      />
      {personId !== null && <OfferedDates archive={archive} personId={personId} />}
    </>
  );
}

function OfferedDates({ archive, personId }: { archive: Archive; personId: string }): ReactNode {
  const saveChange = useAction(changeKeyDates);
  const person = usePerson(personId).data;
  const offers = person ? offeredKeyDates(person, archive.keyDates) : [];
  if (offers.length === 0) return null;
  return (
    <Section title="From your journal">
      <RowCard>
        {offers.map((offer) => (
          <ListRow
            key={offer.label}
            title={offer.label}
            detail={formatKeyDate(offer.date)}
            trailing={<Icon name="add" color="secondary" />}
            spokenLabel={`Add ${offer.label}, ${formatKeyDate(offer.date)}`}
            onPress={() => saveChange(archive.id, { add: offer })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
