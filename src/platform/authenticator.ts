import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";
import { Platform } from "react-native";
import type { Authenticator } from "@/services/authenticator";

export const phoneAuthenticator: Authenticator = {
  // `isEnrolledAsync` would not count a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticate(reason) {
    // Android refuses every new prompt for as long as an earlier one has not answered.
    if (Platform.OS === "android") await cancelAuthenticate();
    const result = await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false });
    return result.success;
  },
};
