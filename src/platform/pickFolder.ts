import { Directory } from "expo-file-system";

// Android's code, and iOS's.
const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** Asks the user for a folder outside the app. Null if they cancel. */
export async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLED.includes((error as { code: string }).code)) return null;
    throw error;
  }
}
