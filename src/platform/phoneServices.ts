import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { createDatabase } from "@/db/database";
import { migrations } from "@/db/migrations";
import { createErrorReporter } from "@/services/errorReporter";
import type { Services } from "@/services/services";
import { phoneAuthenticator } from "./authenticator";
import { createBackupFolders } from "./backupFolders";
import { createCipher } from "./cipher";
import { createCrashQueue } from "./crashQueue";
import { phoneDevice } from "./device";
import { createReminderScheduler } from "./notifications";
import { PhoneDatePicker } from "./PhoneDatePicker";
import { phonePhotoLibrary } from "./photoLibrary";
import { createPhotoStore } from "./photoStore";
import { createPrinter } from "./printer";
import { createSetAside } from "./setAside";
import { createSqliteDriver } from "./sqliteDriver";

/** The real services. plugins/withPrivateData.js keeps the default folder out of cloud backups. */
export async function createPhoneServices(folderName = "journal"): Promise<Services> {
  const folder = new Directory(Paths.document, folderName);
  const crashQueue = createCrashQueue(new File(folder, "crash-reports.jsonl"));
  return {
    db: createDatabase(createSqliteDriver(folder.uri), migrations),
    // eslint-disable-next-line no-restricted-syntax -- This is the clock service.
    clock: { now: () => new Date() },
    newId: randomUUID,
    reminders: await createReminderScheduler(),
    photos: createPhotoStore(folder),
    photoLibrary: phonePhotoLibrary,
    backupFolders: createBackupFolders(folder),
    setAside: createSetAside(folder),
    cipher: createCipher(),
    printer: createPrinter(folder),
    authenticator: phoneAuthenticator,
    crashQueue,
    errors: createErrorReporter(crashQueue),
    device: phoneDevice,
    DatePicker: PhoneDatePicker,
  };
}
