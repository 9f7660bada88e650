import { router } from "expo-router";
import { reachOut } from "@/actions/people/reachOut";
import type { Person } from "@/domain/people";
import type { ReachKind } from "@/domain/phoneNumbers";
import { useAction } from "./useAction";

/** Hands over to the phone's own app, and leaves Log contact ready for the return. */
export function useReachOut({
  id,
  phone,
}: Pick<Person, "id" | "phone">): (kind: ReachKind) => Promise<void> {
  const handOver = useAction(reachOut);
  return async (kind) => {
    if ((await handOver(kind, phone)).ok) router.navigate(`/people/${id}/log-contact?kind=${kind}`);
  };
}
