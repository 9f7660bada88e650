import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings, openURL } from "expo-linking";
import { getCalendars } from "expo-localization";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Alert, Platform } from "react-native";
import type { Device, Question } from "@/services/device";
import { onUncaughtError } from "./uncaughtErrors";

const openQuestions = new Set<(agreed: boolean) => void>();

const AWAKE_TAG = "stillnear";
const awakeFor = new Set<string>();

export const phoneDevice: Device = {
  confirm,
  withdrawQuestions: () => openQuestions.forEach((answer) => answer(false)),
  openSettings,
  openUrl: async (url) => void (await openURL(url)),
  keepAwake(tag) {
    awakeFor.add(tag);
    return renewKeepAwake();
  },
  allowSleep(tag) {
    awakeFor.delete(tag);
    return renewKeepAwake();
  },
  lightHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
  hideInSwitcher,
  noticeTimeZone,
  uses24Hours: () => getCalendars()[0].uses24hourClock === true,
  onUncaughtError,
};

// Android cannot release a tag while it has no activity, and while it holds one it ignores every
// request. So the module only ever gets one tag, which is released before it is asked for.
async function renewKeepAwake(): Promise<void> {
  await deactivateKeepAwake(AWAKE_TAG);
  if (awakeFor.size > 0) await activateKeepAwakeAsync(AWAKE_TAG);
}

// On iOS the lock's own cover is drawn before the switcher takes its picture.
async function hideInSwitcher(isHidden: boolean): Promise<void> {
  if (Platform.OS !== "android") return;
  // The module skips a request that it has seen, though a recreated activity's window has not.
  await allowScreenCaptureAsync();
  if (isHidden) await preventScreenCaptureAsync();
}

// Hermes keeps 32 spans of UTC offsets for as long as it runs. Twice as many years push them out.
function noticeTimeZone(): void {
  for (let year = 0; year < 64; year += 1) new Date(Date.UTC(1971 + year, 0)).getTimezoneOffset();
}

function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    function answer(agreed: boolean): void {
      openQuestions.delete(answer);
      resolve(agreed);
    }

    openQuestions.add(answer);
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
