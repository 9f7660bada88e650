import { usePreventRemove } from "expo-router/react-navigation";
import { showToast } from "@/state/toast";

/** Keeps the user on the screen until its work has ended. */
export function useStayWhile(isWorking: boolean): void {
  usePreventRemove(isWorking, askToWait);
}

export function askToWait(): void {
  showToast("Please wait until this has finished.");
}
