import { createDatabase } from "@/db/database";
import { migrations } from "@/db/migrations";
import { createCipher } from "@/platform/cipher";
import { createSqliteDriver, DATABASE_FILE } from "@/platform/sqliteDriver";
import { createErrorReporter } from "@/services/errorReporter";
import type { Services } from "@/services/services";
import { randomUUID } from "expo-crypto";
import { deleteDatabaseAsync } from "expo-sqlite";
import { openBrowserBackups } from "./browserBackups";
import { browserPhotoLibrary, openBrowserPhotoStore } from "./browserPhotos";
import { createBrowserPrinter } from "./browserPrinter";
import { InputDatePicker } from "./InputDatePicker";
import { createMemoryCrashQueue } from "./memoryCrashQueue";
import { createMemorySetAside } from "./memorySetAside";
import { createQuietDevice } from "./quietDevice";

export async function createBrowserServices(): Promise<Omit<Services, "clock" | "reminders">> {
  const photos = await openBrowserPhotoStore();
  const crashQueue = createMemoryCrashQueue();
  return {
    db: createDatabase(createSqliteDriver("."), migrations),
    newId: randomUUID,
    photos,
    photoLibrary: browserPhotoLibrary,
    backupFolders: await openBrowserBackups(photos),
    crashQueue,
    errors: createErrorReporter(crashQueue),
    setAside: createMemorySetAside(photos, async () => {
      // A browser does not hand out the file's bytes.
      await deleteDatabaseAsync(DATABASE_FILE, ".");
      return new Uint8Array();
    }),
    // A browser's keys hold no native memory to release.
    cipher: createCipher(() => {}),
    printer: createBrowserPrinter(photos),
    authenticator: {
      isAvailable: async () => true,
      authenticate: async (reason) => window.confirm(reason),
    },
    device: {
      ...createQuietDevice(),
      confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
      openSettings: async () => window.alert("On a phone, this opens the system’s settings."),
      openUrl: async (url) => window.alert(`On a phone, this opens ${url}`),
    },
    DatePicker: InputDatePicker,
  };
}
