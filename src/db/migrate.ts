import { Refusal } from "@/domain/failures";
import type { SqlDriver } from "./driver";
import { inTransaction } from "./transaction";

/** How many migrations the database has had. */
export async function readVersion(driver: SqlDriver): Promise<number> {
  const [row] = await driver.runQuery("pragma user_version", []);
  return Number(row?.[0]);
}

/** Brings the database up to date, or leaves it as it was and throws. */
export async function migrate(driver: SqlDriver, migrations: readonly string[]): Promise<void> {
  const version = await readVersion(driver);
  if (version > migrations.length) {
    throw new Refusal("Your journal was saved by a newer Stillnear. Update the app to open it.");
  }
  if (version === migrations.length) return;

  // With foreign keys on, rebuilding a table would delete every row that refers to it.
  await driver.runScript("pragma foreign_keys = off");
  await inTransaction(driver, async () => {
    for (const migration of migrations.slice(version)) await driver.runScript(migration);
    const brokenReferences = await driver.runQuery("pragma foreign_key_check", []);
    if (brokenReferences.length > 0) throw new Error("A migration left broken references.");
    await driver.runScript(`pragma user_version = ${migrations.length}`);
  });
}
