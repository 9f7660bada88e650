import { openDatabase } from "@/db/database";
import { migrations } from "@/db/migrations";
import { openSqliteDriver } from "@/platform/sqliteDriver";
import type { Services } from "@/services/services";
import { randomUUID } from "expo-crypto";
import { browserPhotoLibrary, openBrowserPhotoStore } from "./browserPhotos";
import { InputDatePicker } from "./InputDatePicker";

export async function createBrowserServices(): Promise<Omit<Services, "clock" | "reminders">> {
  return {
    db: await openDatabase(await openSqliteDriver("."), migrations),
    newId: randomUUID,
    photos: await openBrowserPhotoStore(),
    photoLibrary: browserPhotoLibrary,
    device: {
      confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
      openSettings: async () => window.alert("On a phone, this opens the system’s settings."),
      lightHaptic: () => {},
    },
    DatePicker: InputDatePicker,
  };
}
