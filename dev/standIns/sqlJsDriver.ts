import type { SqlDriver, SqlValue } from "@/db/driver";
import initSqlJs from "sql.js";

export interface MemoryDriver extends SqlDriver {
  /** The database as a file would hold it. */
  exportBytes: () => Uint8Array;
}

/** Real SQLite in memory, for Node. */
export async function openMemoryDriver(bytes?: Uint8Array): Promise<MemoryDriver> {
  const database = new (await initSqlJs()).Database(bytes);
  return {
    runScript: async (script) => void database.exec(script),
    async runQuery(source, values) {
      const statement = database.prepare(source);
      try {
        statement.bind(values);
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
    exportBytes: () => database.export(),
  };
}
