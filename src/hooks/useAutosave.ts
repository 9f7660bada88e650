import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { explainFailure } from "@/domain/failures";
import type { Services } from "@/services/services";
import { createLatestWins, type SaveState } from "@/state/latestWins";
import { useServices } from "@/state/ServicesProvider";

type Action<Args extends unknown[]> = (services: Services, ...args: Args) => Promise<unknown>;

export interface Progress {
  /** It is "saved" only once the latest call has been written. */
  status: SaveState["status"];
  /** Why the latest change is not saved, if it failed. */
  failure: string | null;
}

interface Saver<Args extends unknown[]> {
  save: (...args: Args) => void;
  /** Waits for the latest call, and tries it again if it failed. Says whether it is saved. */
  flush: () => Promise<boolean>;
  progress: StoreApi<Progress>;
}

/**
 * An action that is called at each keystroke. Every call must carry the whole value, because those
 * that a later one overtakes are skipped. Only what subscribes to `progress` is drawn again.
 */
export function useSaver<Args extends unknown[]>(action: Action<Args>): Saver<Args> {
  const services = useServices();
  const queryClient = useQueryClient();
  const [saver] = useState(() => createSaver(action, services, queryClient));
  return saver;
}

export type Autosave<Args extends unknown[]> = Omit<Saver<Args>, "progress"> & Progress;

/** A saver for a single field, which is drawn again with its progress. */
export function useAutosave<Args extends unknown[]>(action: Action<Args>): Autosave<Args> {
  const { progress, ...saver } = useSaver(action);
  return { ...saver, ...useStore(progress) };
}

function createSaver<Args extends unknown[]>(
  action: Action<Args>,
  services: Services,
  queryClient: QueryClient,
): Saver<Args> {
  const progress = createStore<Progress>(() => ({ status: "saved", failure: null }));

  async function write(args: Args): Promise<void> {
    await action(services, ...args);
    // Other screens read again when they come back. This one has the words, and need not.
    void queryClient.invalidateQueries({ refetchType: "none" });
  }

  // A failure stands through the next attempt, or it would flicker at each keystroke.
  function follow(state: SaveState): void {
    if (state.status === "saving") return progress.setState(state);
    if (state.status === "saved") return progress.setState({ ...state, failure: null });
    services.errors.report(state.error);
    progress.setState({ status: "failed", failure: explainFailure(state.error) });
  }

  const { save, flush } = createLatestWins(write, follow);
  return { save: (...args) => save(args), flush, progress };
}
