import type { SqlDriver } from "./driver";

export async function inTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await driver.runScript("begin immediate");
    const result = await work();
    await driver.runScript("commit");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already. This one then fails, and must not hide why.
    await Promise.allSettled([driver.runScript("rollback")]);
    throw error;
  }
}
