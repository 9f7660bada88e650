import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { formatBirthday } from "@/domain/birthdays";
import type { PersonProfile } from "@/domain/peopleList";
import { RowCard } from "@/ui/Card";
import { Icon, IconTile } from "@/ui/Icon";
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
      {person.phone !== "" && (
        <ListRow
          leading={<IconTile name="call-outline" />}
          title="Phone number"
          detail={person.phone}
        />
      )}
      {person.notes !== "" && <NotesRow notes={person.notes} />}
    </RowCard>
  );
}

const FOLDED_LINES = 3;
const FOLDS_ABOVE_CHARACTERS = 160;

function NotesRow({ notes }: { notes: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const row = { leading: <IconTile name="reader-outline" />, title: "Notes", detail: notes };
  if (notes.length <= FOLDS_ABOVE_CHARACTERS) return <ListRow {...row} />;
  return (
    <ListRow
      {...row}
      detailLines={isOpen ? undefined : FOLDED_LINES}
      trailing={<Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="caption" />}
      onPress={() => setIsOpen(!isOpen)}
    />
  );
}
