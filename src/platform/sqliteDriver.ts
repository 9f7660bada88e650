import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDriver, SqlValue } from "@/db/driver";

/** Opens the one connection that the app uses. It is never closed. */
export async function openSqliteDriver(folderUri: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync("journal.db", { useNewConnection: true }, folderUri);
  return {
    runScript: (script) => connection.execAsync(script),
    async runQuery(source, values) {
      const statement = await connection.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(values);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
