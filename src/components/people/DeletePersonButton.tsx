import type { ReactNode } from "react";
import { deletePerson } from "@/actions/people/deletePerson";
import { describeDeletion } from "@/domain/personDeletion";
import { useUnarchived } from "@/hooks/people";
import { useAction } from "@/hooks/useAction";
import { DeleteButton } from "../common/DeleteButton";
import { Loaded } from "../common/Loaded";

interface Props {
  personId: string;
  onDone: () => void;
}

export function DeletePersonButton({ personId, onDone }: Props): ReactNode {
  const remove = useAction(deletePerson);
  return (
    <Loaded query={useUnarchived(personId)}>
      {(unarchived) => (
        <DeleteButton
          noun="person"
          consequence={describeDeletion(unarchived)}
          action={() => remove(personId)}
          onDone={onDone}
        />
      )}
    </Loaded>
  );
}
