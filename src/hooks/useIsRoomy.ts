import { useWindowDimensions } from "react-native";

const ROOMY_WIDTH = 390;

/** False on a narrow phone or with larger text, where a line holds fewer things side by side. */
export function useIsRoomy(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= ROOMY_WIDTH;
}
