import type { SqlDriver, SqlValue } from "@/db/driver";
import initSqlJs from "sql.js";

export interface MemoryDriver extends SqlDriver {
  /** The database as a file would hold it. */
  exportBytes: () => Uint8Array;
  /** Puts other bytes in place of the file, or none. */
  replaceBytes: (bytes?: Uint8Array) => void;
  /** Frees the file. No garbage collector does, and sql.js has room for about 4,000. */
  discard: () => void;
}

/** Real SQLite in memory, for Node. */
export async function openMemoryDriver(bytes?: Uint8Array): Promise<MemoryDriver> {
  const { Database } = await initSqlJs();
  let database = new Database(bytes);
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
    // Exporting closes the connection and opens a new one.
    close: async () => void database.export(),
    exportBytes: () => database.export(),
    discard: () => database.close(),
    replaceBytes(others) {
      database.close();
      database = new Database(others);
    },
  };
}
