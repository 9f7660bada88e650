import { useWindowDimensions } from "react-native";

/** Whether a layout fits that needs a screen this wide at normal text size. Larger text needs more. */
export function useHasRoom(neededWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= neededWidth;
}
