import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { openSettings } from "expo-linking";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Alert, Platform } from "react-native";
import type { Device, Question } from "@/services/device";
import { onUncaughtError } from "./uncaughtErrors";

export const phoneDevice: Device = {
  confirm,
  openSettings,
  lightHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
  hideInSwitcher,
  onUncaughtError,
};

// On iOS the lock's own cover is drawn before the switcher takes its picture.
async function hideInSwitcher(isHidden: boolean): Promise<void> {
  if (Platform.OS !== "android") return;
  await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
}

function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
