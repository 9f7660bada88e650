import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { SqlDriver, SqlValue } from "@/db/driver";

export const DATABASE_FILE = "journal.db";

/** The one connection that the app uses. Its first statement opens it. */
export function createSqliteDriver(folderUri: string): SqlDriver {
  let connection: SQLiteDatabase | undefined;

  async function connect(): Promise<SQLiteDatabase> {
    connection ??= await openDatabaseAsync(DATABASE_FILE, { useNewConnection: true }, folderUri);
    return connection;
  }

  return {
    runScript: async (script) => (await connect()).execAsync(script),
    async runQuery(source, values) {
      const statement = await (await connect()).prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(values);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    async close() {
      const closing = connection;
      connection = undefined;
      await closing?.closeAsync();
    },
  };
}
