import { create } from "zustand";

interface LockState {
  /** It counts only while the lock is turned on. Every launch starts locked. */
  isLocked: boolean;
  /** How many pickers and prompts of the system the app itself has open. */
  systemScreens: number;
}

export const useLockState = create<LockState>(() => ({ isLocked: true, systemScreens: 0 }));

export function setLocked(isLocked: boolean): void {
  useLockState.setState({ isLocked });
}

/** Opens a screen of the system, which on Android sends the app to the background, without locking. */
export async function onSystemScreen<Result>(open: () => Promise<Result>): Promise<Result> {
  useLockState.setState(({ systemScreens }) => ({ systemScreens: systemScreens + 1 }));
  try {
    return await open();
  } finally {
    useLockState.setState(({ systemScreens }) => ({ systemScreens: systemScreens - 1 }));
  }
}
