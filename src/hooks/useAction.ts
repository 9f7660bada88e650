import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { explainFailure } from "@/domain/failures";
import type { Services } from "@/services/services";
import { useServices } from "@/state/ServicesProvider";
import { showToast } from "@/state/toast";

export type Outcome<Value> = { ok: true; value: Value } | { ok: false };

/** An action as a screen calls it: without the services, and never rejecting. */
export type Bound<Action> = Action extends (
  services: Services,
  ...args: infer Args
) => Promise<infer Value>
  ? (...args: Args) => Promise<Outcome<Value>>
  : never;

/** Runs an action, tells the user why if it fails, and has the screens read the journal again. */
export function useAction<Args extends unknown[], Value>(
  action: (services: Services, ...args: Args) => Promise<Value>,
): (...args: Args) => Promise<Outcome<Value>> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (...args) => {
      try {
        return { ok: true, value: await action(services, ...args) };
      } catch (error) {
        showToast(explainFailure(error));
        return { ok: false };
      } finally {
        void queryClient.invalidateQueries();
      }
    },
    [action, services, queryClient],
  );
}
