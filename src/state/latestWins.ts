export type SaveState =
  { status: "saved" } | { status: "saving" } | { status: "failed"; error: unknown };

export interface LatestWins<Value> {
  save: (value: Value) => void;
  /** Waits for the latest value to be written, trying again if that failed. Says whether it is. */
  flush: () => Promise<boolean>;
}

/**
 * Writes values one at a time. Of those that arrive during a write only the last is written, so a
 * slow disk builds no backlog.
 */
export function createLatestWins<Value>(
  write: (value: Value) => Promise<unknown>,
  onState: (state: SaveState) => void,
): LatestWins<Value> {
  let unsaved: { value: Value } | undefined;
  let running: Promise<boolean> | undefined;

  async function writeUntilCurrent(): Promise<boolean> {
    let state: SaveState = { status: "saved" };
    while (unsaved && state.status === "saved") {
      const attempt = unsaved;
      const [result] = await Promise.allSettled([write(attempt.value)]);
      if (unsaved !== attempt) continue;
      if (result.status === "fulfilled") unsaved = undefined;
      else state = { status: "failed", error: result.reason };
    }
    running = undefined;
    onState(state);
    return state.status === "saved";
  }

  function flush(): Promise<boolean> {
    if (!unsaved) return Promise.resolve(true);
    if (running) return running;
    onState({ status: "saving" });
    running = writeUntilCurrent();
    return running;
  }

  return {
    flush,
    save(value) {
      unsaved = { value };
      void flush();
    },
  };
}
