export type SqlValue = string | number | Uint8Array | null;

/** One connection to SQLite. */
export interface SqlDriver {
  /** Runs any number of statements that take no values and return nothing. */
  runScript: (script: string) => Promise<void>;
  /** Runs one statement, and returns each row as a list of its columns. */
  runQuery: (statement: string, values: SqlValue[]) => Promise<SqlValue[][]>;
  /** Lets go of the file. The next statement opens it again, or makes a new one. */
  close: () => Promise<void>;
}
