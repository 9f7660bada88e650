import { createContext, type RefObject, use, useEffect, useRef, useState } from "react";
import type { View } from "react-native";
import { create } from "zustand";

// Enough to show the field that the error is about.
const ROOM_ABOVE = 180;

/** The errors on show in a scrolling body. */
export const ShownErrors = createContext<Set<View> | null>(null);

/** Returns the ref for the view around an error, by which its scrolling body finds it. */
export function useErrorFrame(): RefObject<View | null> {
  const shownErrors = use(ShownErrors);
  const frame = useRef<View>(null);
  useEffect(() => {
    const view = frame.current;
    if (!view) return;
    shownErrors?.add(view);
    return () => void shownErrors?.delete(view);
  }, [shownErrors]);
  return frame;
}

const useRefusals = create(() => 0);

/** Has the scrolling body bring its first error into view. Call it when a Save is refused. */
export function revealFirstError(): void {
  useRefusals.setState((count) => count + 1);
}

/** Answers `revealFirstError` for one body. Returns the set for its `ShownErrors`. */
export function useErrorReveal(
  scroller: RefObject<{ scrollTo: (place: { y: number }) => void } | null>,
  content: RefObject<View | null>,
): Set<View> {
  const [errors] = useState(() => new Set<View>());
  const refusals = useRefusals();

  useEffect(() => {
    let highest = Infinity;
    for (const error of errors) {
      if (!content.current) return;
      error.measureLayout(content.current, (_left, top) => {
        highest = Math.min(highest, top);
        scroller.current?.scrollTo({ y: Math.max(0, highest - ROOM_ABOVE) });
      });
    }
  }, [refusals, errors, scroller, content]);

  return errors;
}
