import type { SqlDriver, SqlValue } from "@/db/driver";
import initSqlJs, { type Statement } from "sql.js";

export interface MemoryDriver extends SqlDriver {
  /** The database as a file would hold it. */
  exportBytes: () => Uint8Array;
  /** Puts other bytes in place of the file, or none. Returns those that were last put there. */
  replaceBytes: (bytes?: Uint8Array) => Uint8Array;
  /** Frees the file. No garbage collector does, and sql.js has room for about 4,000. */
  discard: () => void;
}

/** Real SQLite in memory, for Node. Like the phone's driver, it keeps its prepared statements. */
export async function openMemoryDriver(bytes?: Uint8Array): Promise<MemoryDriver> {
  const { Database } = await initSqlJs();
  let database = new Database(bytes);
  const prepared = new Map<string, Statement>();

  // Exporting frees every statement, closes the connection and opens a new one.
  function exportBytes(): Uint8Array {
    prepared.clear();
    return database.export();
  }

  return {
    runScript: async (script) => void database.exec(script),
    async runQuery(source, values) {
      const statement = prepared.get(source) ?? database.prepare(source);
      prepared.set(source, statement);
      try {
        statement.bind(values);
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.reset();
      }
    },
    close: async () => void exportBytes(),
    exportBytes,
    discard: () => database.close(),
    replaceBytes(others) {
      prepared.clear();
      database.close();
      database = new Database(others);
    },
  };
}
