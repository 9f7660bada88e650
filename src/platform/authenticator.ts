import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import type { Authenticator } from "@/services/authenticator";

export const phoneAuthenticator: Authenticator = {
  // `isEnrolledAsync` would not count a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (reason) =>
    (await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false })).success,
};
