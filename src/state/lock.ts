import { create } from "zustand";

const SYSTEM_SCREEN_OPENS_WITHIN_MS = 30_000;
const SYSTEM_SCREEN_GRACE_MS = 3 * 60_000;

interface LockState {
  /** It counts only while the lock is turned on. Every launch starts locked. */
  isLocked: boolean;
  /** A picker or prompt that the app has just asked for, and that may send it to the background. */
  expectedScreen: symbol | null;
  /** When such a screen did. */
  excusedAt: Date | null;
}

export const useLockState = create<LockState>(() => ({
  isLocked: true,
  expectedScreen: null,
  excusedAt: null,
}));

export function setLocked(isLocked: boolean): void {
  useLockState.setState({ isLocked, expectedScreen: null, excusedAt: null });
}

/**
 * Opens one screen of the system, which on Android sends the app to the background, without locking.
 * The screen may never answer, so it excuses only one leaving, and only one that comes soon.
 */
export async function onSystemScreen<Result>(open: () => Promise<Result>): Promise<Result> {
  const screen = Symbol("system screen");
  function stopExpecting(): void {
    if (useLockState.getState().expectedScreen === screen)
      useLockState.setState({ expectedScreen: null });
  }

  useLockState.setState({ expectedScreen: screen });
  const timer = setTimeout(stopExpecting, SYSTEM_SCREEN_OPENS_WITHIN_MS);
  try {
    return await open();
  } finally {
    clearTimeout(timer);
    stopExpecting();
  }
}

export function lockOnLeaving(now: Date): void {
  if (useLockState.getState().expectedScreen === null) setLocked(true);
  else useLockState.setState({ expectedScreen: null, excusedAt: now });
}

export function lockIfAwayTooLong(now: Date): void {
  const { excusedAt } = useLockState.getState();
  if (excusedAt === null) return;
  if (Math.abs(now.getTime() - excusedAt.getTime()) > SYSTEM_SCREEN_GRACE_MS) setLocked(true);
  else useLockState.setState({ excusedAt: null });
}
