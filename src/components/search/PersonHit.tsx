import { router } from "expo-router";
import type { ReactNode } from "react";
import { relationshipLabels } from "@/domain/people";
import type { FindablePerson } from "@/domain/search/names";
import { ListRow } from "@/ui/ListRow";
import { Avatar } from "../people/Avatar";

export function PersonHit({ person }: { person: FindablePerson }): ReactNode {
  const relationship = relationshipLabels[person.type];
  return (
    <ListRow
      leading={<Avatar person={person} size={40} />}
      title={person.label}
      detail={relationship}
      spokenLabel={`${person.label}, ${relationship}`}
      onPress={() => router.navigate(`/people/${person.id}`)}
    />
  );
}
