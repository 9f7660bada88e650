import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";
import type { SqlDriver, SqlValue } from "@/db/driver";

export const DATABASE_FILE = "journal.db";

/** The one connection that the app uses. Its first statement opens it. */
export function createSqliteDriver(folderUri: string): SqlDriver {
  let connection: SQLiteDatabase | undefined;
  // Preparing a statement takes longer than running it, so each is kept for the next time.
  const idle = new Map<string, SQLiteStatement>();

  async function connect(): Promise<SQLiteDatabase> {
    connection ??= await openDatabaseAsync(DATABASE_FILE, { useNewConnection: true }, folderUri);
    return connection;
  }

  return {
    runScript: async (script) => (await connect()).execAsync(script),
    async runQuery(source, values) {
      const statement = idle.get(source) ?? (await (await connect()).prepareAsync(source));
      idle.delete(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(values);
        const rows = await result.getAllAsync();
        idle.set(source, statement);
        return rows;
      } catch (error) {
        // Finalizing reports the same failure again.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      }
    },
    async close() {
      const closing = connection;
      connection = undefined;
      // Closing finalizes them.
      idle.clear();
      await closing?.closeAsync();
    },
  };
}
