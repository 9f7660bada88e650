import { useCallback, useEffect, useState } from "react";
import { openJournal, reopenJournal } from "@/actions/recovery/openJournal";
import { isDamage } from "@/domain/failures";
import { useServices } from "@/state/ServicesProvider";
import { hideToast } from "@/state/toast";

type Condition = { name: "opening" | "open" | "damaged" } | { name: "failed"; error: unknown };

interface Opening {
  condition: Condition;
  /** Says whether the journal has opened. */
  reopen: () => Promise<boolean>;
}

/** Opens the journal, and notices damage in whichever read or write it shows. */
export function useOpening(): Opening {
  const services = useServices();
  const { errors } = services;
  const [condition, setCondition] = useState<Condition>({ name: "opening" });

  const follow = useCallback(
    (opening: Promise<void>) =>
      opening.then(
        () => {
          setCondition({ name: "open" });
          return true;
        },
        (error: unknown) => {
          errors.report(error);
          if (!isDamage(error)) setCondition({ name: "failed", error });
          return false;
        },
      ),
    [errors],
  );

  useEffect(
    () =>
      errors.onError((error) => {
        if (!isDamage(error)) return;
        // The lock goes with the journal's screens, and a toast may be waiting beneath it.
        hideToast();
        setCondition({ name: "damaged" });
      }),
    [errors],
  );
  useEffect(() => void follow(openJournal(services)), [follow, services]);

  return { condition, reopen: () => follow(reopenJournal(services)) };
}
