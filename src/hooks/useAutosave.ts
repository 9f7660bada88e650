import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { explainFailure } from "@/domain/failures";
import type { Services } from "@/services/services";
import { createLatestWins, type SaveState } from "@/state/latestWins";
import { useServices } from "@/state/ServicesProvider";

export interface Autosave<Args extends unknown[]> {
  /** It is "saved" only once the latest call has been written. */
  status: SaveState["status"];
  /** Why the latest change is not saved, if it failed. */
  failure: string | null;
  save: (...args: Args) => void;
  /** Waits for the latest call, and tries it again if it failed. Says whether it is saved. */
  flush: () => Promise<boolean>;
}

/**
 * An action that is called at each keystroke. Every call must carry the whole value, because those
 * that a later one overtakes are skipped.
 */
export function useAutosave<Args extends unknown[]>(
  action: (services: Services, ...args: Args) => Promise<unknown>,
): Autosave<Args> {
  const services = useServices();
  const queryClient = useQueryClient();
  const [state, setState] = useState<SaveState>({ status: "saved" });

  async function write(args: Args): Promise<void> {
    await action(services, ...args);
    // Other screens read again when they come back. This one has the words, and need not.
    void queryClient.invalidateQueries({ refetchType: "none" });
  }

  function follow(next: SaveState): void {
    if (next.status === "failed") services.errors.report(next.error);
    setState(next);
  }

  const [writer] = useState(() => createLatestWins(write, follow));
  return {
    status: state.status,
    failure: state.status === "failed" ? explainFailure(state.error) : null,
    save: (...args) => writer.save(args),
    flush: writer.flush,
  };
}
