import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import type { Question } from "@/services/device";
import { useServices } from "@/state/ServicesProvider";
import { followsDeletion } from "./navigation";

const DISCARD: Question = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

/** Asks before the screen is left with unsaved changes. Returns a way to leave without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): (navigate: () => void) => void {
  const { device } = useServices();
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (mayLeave.current || followsDeletion(data.action)) return navigation.dispatch(data.action);
    void device.confirm(DISCARD).then((agreed) => agreed && navigation.dispatch(data.action));
  });

  return (navigate) => {
    mayLeave.current = true;
    // The user may have gone back already, while the save was running.
    if (navigation.isFocused()) navigate();
  };
}
