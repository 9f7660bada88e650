import type { Database } from "@/db/database";
import type { Authenticator } from "./authenticator";
import type { BackupFolders } from "./backupFolders";
import type { Cipher } from "./cipher";
import type { Clock } from "./clock";
import type { CrashQueue } from "./crashQueue";
import type { DatePicker } from "./datePicker";
import type { Device } from "./device";
import type { ErrorReporter } from "./errorReporter";
import type { PhotoLibrary } from "./photoLibrary";
import type { PhotoStore } from "./photoStore";
import type { Printer } from "./printer";
import type { ReminderScheduler } from "./reminderScheduler";
import type { SetAside } from "./setAside";

/** All that the app needs from outside itself. An entry point builds it and hands it in. */
export interface Services {
  db: Database;
  clock: Clock;
  newId: () => string;
  reminders: ReminderScheduler;
  photos: PhotoStore;
  photoLibrary: PhotoLibrary;
  backupFolders: BackupFolders;
  setAside: SetAside;
  cipher: Cipher;
  printer: Printer;
  authenticator: Authenticator;
  crashQueue: CrashQueue;
  errors: ErrorReporter;
  device: Device;
  DatePicker: DatePicker;
}
