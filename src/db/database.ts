import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { Damage, isDamage, isStorageFull, Refusal } from "@/domain/failures";
import type { SqlDriver, SqlValue } from "./driver";
import { migrate, readVersion } from "./migrate";
import { createQueue, type Queue } from "./queue";
import { inTransaction } from "./transaction";

/** The handle that queries run on. */
export type Tx = Omit<SqliteRemoteDatabase, "transaction" | "batch">;

type Access = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

export interface Database {
  /** Whether the file is missing or empty. Asking leaves it so. */
  isBlank: () => Promise<boolean>;
  /** Brings the tables up to date and sets the connection up. It comes before any read or write. */
  open: () => Promise<void>;
  /** Lets go of the file. Nothing touches it until `meanwhile` has ended. */
  close: (meanwhile?: () => Promise<void>) => Promise<void>;
  /** Reads every page, index and reference, and rejects if any is damaged. */
  check: () => Promise<void>;
  /** Runs between writes, so it never sees half of one. */
  read: Access;
  /** Runs as one transaction: all of it is saved, or none. */
  write: Access;
  /** Empties the write-ahead log, where deleted text would otherwise linger. */
  purgeLog: () => Promise<void>;
  /** Rewrites the file, which removes the rare deleted record that `secure_delete` misses. */
  vacuum: () => Promise<void>;
}

// With SQLite's default of 2 MB, restoring a large journal rewrites its index pages over and over.
const MAX_CACHE_KIB = 32_000;

/** Touches no file, so the services exist even when the journal cannot be opened. */
export function createDatabase(driver: SqlDriver, migrations: readonly string[]): Database {
  const tx = drizzle(
    async (statement, values, method) => {
      const rows = await driver.runQuery(statement, values as SqlValue[]);
      // For `get` Drizzle wants the row itself, or undefined, though its type admits only a list.
      return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
    },
    // Drizzle reads `casing` only from its third argument.
    undefined,
    { casing: "snake_case" },
  );
  const inTurn = createQueue();
  const watched: Queue = (job) => inTurn(() => watchingForDamage(driver, job));
  return {
    isBlank: () => inTurn(async () => (await readVersion(driver)) === 0),
    open: () => watched(() => setUp(driver, migrations)),
    close: (meanwhile) => inTurn(() => driver.close().then(meanwhile)),
    check: () => inTurn(() => checkIntegrity(driver)),
    read: (work) => watched(() => work(tx)),
    write: (work) => watched(() => inTransaction(driver, () => work(tx))),
    vacuum: () => inTurn(() => driver.runScript("vacuum")),
    purgeLog: () => inTurn(() => driver.runScript("pragma wal_checkpoint(truncate)")),
  };
}

async function setUp(driver: SqlDriver, migrations: readonly string[]): Promise<void> {
  // Before migrating, or a rebuilt table's old text would stay in the file.
  await driver.runScript("pragma secure_delete = on");
  await migrate(driver, migrations);
  await driver.runScript(`
    pragma foreign_keys = on;
    pragma journal_mode = wal;
    pragma cache_size = -${MAX_CACHE_KIB};
  `);
}

async function checkIntegrity(driver: SqlDriver): Promise<void> {
  const [row] = await driver.runQuery("pragma integrity_check(1)", []);
  if (row?.[0] !== "ok") throw new Damage("The database failed its integrity check.");
  const brokenReferences = await driver.runQuery("pragma foreign_key_check", []);
  if (brokenReferences.length > 0) throw new Damage("The database has broken references.");
}

/** Damage often shows as another failure, such as a broken constraint. Only a check can tell. */
async function watchingForDamage<Result>(
  driver: SqlDriver,
  job: () => Promise<Result>,
): Promise<Result> {
  try {
    return await job();
  } catch (error) {
    if (error instanceof Refusal || isStorageFull(error) || isDamage(error)) throw error;
    const finding = await checkIntegrity(driver).catch((failure: unknown) => failure);
    throw isDamage(finding) ? finding : error;
  }
}
