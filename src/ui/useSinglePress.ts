import { useRef } from "react";

const DOUBLE_TAP_MS = 400;

/** For a control that means something else after each press: ignores a double tap's second half. */
export function useSinglePress(): (press: () => unknown) => unknown {
  const isResting = useRef(false);
  return (press) => {
    if (isResting.current) return;
    isResting.current = true;
    setTimeout(() => (isResting.current = false), DOUBLE_TAP_MS);
    return press();
  };
}
