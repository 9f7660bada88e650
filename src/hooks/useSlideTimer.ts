import { useCallback, useEffect, useRef, useState } from "react";

const TICK_MS = 100;

interface SlideTimer {
  /** Counts on for ever in both directions, so each showing of a photo has its own number. */
  position: number;
  isPlaying: boolean;
  togglePause: () => void;
  skip: (slides: number) => void;
}

/** Moves on after each slide's time. A pause keeps the time that the slide has had so far. */
export function useSlideTimer(durationMs: number): SlideTimer {
  const [position, setPosition] = useState(0);
  const [isPlaying, setIsPlaying] = useState(true);
  const shownMs = useRef(0);

  const skip = useCallback((slides: number) => {
    shownMs.current = 0;
    setPosition((current) => current + slides);
  }, []);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => {
      shownMs.current += TICK_MS;
      if (shownMs.current >= durationMs) skip(1);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [isPlaying, durationMs, skip]);

  return { position, isPlaying, skip, togglePause: () => setIsPlaying((playing) => !playing) };
}
