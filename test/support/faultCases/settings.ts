import { deleteAllData } from "@/actions/settings/deleteAllData";
import { savePreferences } from "@/actions/settings/savePreferences";
import { setCrashReports } from "@/actions/settings/setCrashReports";
import { setLock } from "@/actions/settings/setLock";
import { setNamesInNotifications } from "@/actions/settings/setNamesInNotifications";
import { stepSlideSeconds } from "@/actions/settings/stepSlideSeconds";

export const settingsCases = {
  savePreferences: (on) => savePreferences(on, { quietEnd: "13:00" }),
  setLock: (on) => setLock(on, true),
  setCrashReports: (on) => setCrashReports(on, true),
  setNamesInNotifications: (on) => setNamesInNotifications(on, false),
  stepSlideSeconds: (on) => stepSlideSeconds(on, 1),
  deleteAllData,
};
