import { createContext, use } from "react";

export const InFront = createContext(true);

/** False while the app is in the background, in the switcher or behind a prompt. */
export function useIsInFront(): boolean {
  return use(InFront);
}
