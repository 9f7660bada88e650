import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { explainFailure } from "@/domain/failures";
import type { Services } from "@/services/services";
import { useServices } from "@/state/ServicesProvider";
import { showFailure, withdrawFailure } from "@/state/toast";

export type Outcome<Value> = { ok: true; value: Value } | { ok: false };

/**
 * An action as a screen calls it: without the services, and never rejecting. The user is told why
 * it failed, and the screen in front reads the journal again.
 */
export function useAction<Args extends unknown[], Value>(
  action: (services: Services, ...args: Args) => Promise<Value>,
): (...args: Args) => Promise<Outcome<Value>> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (args: Args) => action(services, ...args),
    onSuccess: () => withdrawFailure(action),
    onError: (error) => showFailure(explainFailure(error), action),
    onSettled: () => void queryClient.invalidateQueries(),
  });

  return useCallback(
    (...args) =>
      mutateAsync(args).then(
        (value) => ({ ok: true, value }),
        () => ({ ok: false }),
      ),
    [mutateAsync],
  );
}
