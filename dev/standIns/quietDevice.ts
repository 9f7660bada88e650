import type { Device } from "@/services/device";

/** Agrees to every question, and does nothing else. */
export function createQuietDevice(): Device {
  return {
    confirm: async () => true,
    withdrawQuestions: () => {},
    openSettings: async () => {},
    openUrl: async () => {},
    keepAwake: async () => {},
    allowSleep: async () => {},
    lightHaptic: () => {},
    hideInSwitcher: async () => {},
    noticeTimeZone: () => {},
    uses24Hours: () => false,
    onUncaughtError: () => () => {},
  };
}
