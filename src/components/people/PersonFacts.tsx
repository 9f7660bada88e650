import { router } from "expo-router";
import type { ReactNode } from "react";
import { formatBirthday } from "@/domain/birthdays";
import type { PersonProfile } from "@/domain/peopleList";
import { RowCard } from "@/ui/Card";
import { IconTile } from "@/ui/Icon";
import { LinkRow } from "@/ui/LinkRow";
import { ListRow } from "@/ui/ListRow";
import { ReminderRow } from "./ReminderRow";

export function PersonFacts({ person }: { person: PersonProfile }): ReactNode {
  return (
    <RowCard>
      <ReminderRow person={person} />
      {person.stage !== "farewell" && (
        <LinkRow
          icon="pulse-outline"
          title="Health report"
          detail="Trend, patterns and rhythm"
          onPress={() => router.navigate(`/people/${person.id}/report`)}
        />
      )}
      {person.birthday !== null && (
        <ListRow
          leading={<IconTile name="gift-outline" />}
          title="Birthday"
          detail={formatBirthday(person.birthday)}
        />
      )}
      {person.notes !== "" && (
        <ListRow leading={<IconTile name="reader-outline" />} title="Notes" detail={person.notes} />
      )}
    </RowCard>
  );
}
