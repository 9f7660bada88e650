import type { File } from "expo-file-system";
import { MAX_QUEUED_REPORTS } from "@/domain/crashReports";
import type { CrashQueue } from "@/services/crashQueue";
import { deleteIfPresent } from "./deleteIfPresent";

/** One line of JSON for each report, so that a write cut short spoils no other. */
export function createCrashQueue(file: File, endpoint?: string): CrashQueue {
  const readLines = (): string[] =>
    file.exists ? file.textSync().split("\n").filter(Boolean) : [];
  return {
    enqueue: (report) =>
      file.write([...readLines(), JSON.stringify(report)].slice(-MAX_QUEUED_REPORTS).join("\n")),

    async flush() {
      if (endpoint === undefined) return;
      const lines = readLines();
      if (lines.length === 0) return;
      const response = await fetch(endpoint, {
        method: "POST",
        headers: { "Content-Type": "application/x-ndjson" },
        body: lines.join("\n"),
      });
      if (response.ok)
        file.write(
          readLines()
            .filter((line) => !lines.includes(line))
            .join("\n"),
        );
    },

    clear: async () => deleteIfPresent(file),
  };
}
