import { useCallback, useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { Services } from "@/services/services";
import { lockIfAwayTooLong, lockOnLeaving, setLocked } from "@/state/lock";
import { readClockAfresh } from "@/state/now";
import { useServices } from "@/state/ServicesProvider";

const leaveListeners = new Set<() => void>();
const returnListeners = new Set<() => void>();

/** The app's one listener to its comings and goings. Returns whether it is in front. */
export function useAppStateWatch(): boolean {
  const services = useServices();
  const subscribe = useCallback((onChange: () => void) => watch(services, onChange), [services]);
  return useSyncExternalStore(subscribe, () => AppState.currentState === "active");
}

/** Calls the listener each time that the app goes to the background. */
export function useOnLeave(listener: () => void): void {
  useListener(leaveListeners, listener);
}

/** Calls the listener on each return to the front, once the time zone has been read again. */
export function useOnReturn(listener: () => void): void {
  useListener(returnListeners, listener);
}

function useListener(listeners: Set<() => void>, listener: () => void): void {
  useEffect(() => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners, listener]);
}

function watch(services: Services, onChange: () => void): () => void {
  readClockAfresh(services);
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "background") leave(services);
    if (state === "active") comeBack(services);
    onChange();
  });
  return () => {
    subscription.remove();
    // Nothing watches for the background from here on, so assume that it happens.
    setLocked(true);
  };
}

function leave({ clock }: Services): void {
  lockOnLeaving(clock.now());
  for (const listener of leaveListeners) listener();
}

function comeBack(services: Services): void {
  readClockAfresh(services);
  lockIfAwayTooLong(services.clock.now());
  for (const listener of returnListeners) listener();
}
