import { existsSync } from "node:fs";
import path from "node:path";

/** The browser named by CHROMIUM_PATH, or else the Chromium on the PATH. */
export function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) => [path.join(folder, "chromium"), path.join(folder, "chromium-browser")]);
  const found = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!found) throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
  return found;
}
