import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { openSettings } from "expo-linking";
import { Alert } from "react-native";
import type { Device, Question } from "@/services/device";

export const phoneDevice: Device = {
  confirm,
  openSettings,
  lightHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
};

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
