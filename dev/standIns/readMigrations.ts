import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const FOLDER = path.join(__dirname, "../../src/db/migrations");

/** The app inlines these files through Babel; scripts read them from disk. */
export function readMigrations(): string[] {
  return readdirSync(FOLDER)
    .filter((name) => name.endsWith(".sql"))
    .sort()
    .map((name) => readFileSync(path.join(FOLDER, name), "utf8"));
}
