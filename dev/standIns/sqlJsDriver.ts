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
  let file = bytes;
  let database = new Database(file);
  const prepared = new Map<string, Statement>();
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
    // sql.js deletes its file on closing.
    close: async () => {},
    exportBytes() {
      // Exporting frees every statement.
      prepared.clear();
      return database.export();
    },
    discard: () => database.close(),
    replaceBytes(others) {
      const replaced = file ?? new Uint8Array();
      prepared.clear();
      database.close();
      file = others;
      database = new Database(file);
      return replaced;
    },
  };
}
