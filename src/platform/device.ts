import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings, openURL } from "expo-linking";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Alert, AppState, Platform } from "react-native";
import type { Device, Question } from "@/services/device";
import { onUncaughtError } from "./uncaughtErrors";

export const phoneDevice: Device = {
  confirm,
  openSettings,
  openUrl: async (url) => void (await openURL(url)),
  keepAwake: activateKeepAwakeAsync,
  allowSleep: deactivateKeepAwake,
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
    // An alert stays above the app lock, so once the app has been left its answer must not count.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") answer(false);
    });

    function answer(agreed: boolean): void {
      subscription.remove();
      resolve(agreed);
    }

    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => answer(false) },
        { text: confirmLabel, style: "destructive", onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
}
