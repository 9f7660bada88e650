import { sql } from "drizzle-orm";
import { createDatabase } from "@/db/database";
import { migrations } from "@/db/migrations";
import { explainFailure } from "@/domain/failures";
import { readMigrations } from "../../dev/standIns/readMigrations";
import { openMemoryDriver } from "../../dev/standIns/sqlJsDriver";

const FIRST = `create table parent (id integer primary key, text);
  create table child (parent integer references parent on delete cascade);
  insert into parent values (1, ''); insert into child values (1);`;

async function openDatabase(driver, migrations) {
  const db = createDatabase(driver, migrations);
  await db.open();
  return db;
}

async function openFirstVersion() {
  const driver = await openMemoryDriver();
  const column = async (statement) => (await driver.runQuery(statement, [])).flat();
  return { driver, column, db: await openDatabase(driver, [FIRST]) };
}

const addParent = (tx, id, text = "") => tx.run(sql`insert into parent values (${id}, ${text})`);

test("the app bundles every migration file", () => {
  expect(migrations).toEqual(readMigrations());
});

test("a migration that rebuilds a table keeps the rows that refer to it", async () => {
  const { driver, column } = await openFirstVersion();
  const rebuild = `create table new (id integer primary key, text); insert into new select * from parent;
    drop table parent; alter table new rename to parent;`;

  await openDatabase(driver, [FIRST, rebuild]);

  expect(await column("select parent from child")).toEqual([1]);
});

test.each([
  ["fails", "delete from parent; delete from nowhere;", "no such table"],
  ["breaks a reference", "delete from parent;", "broken references"],
])("a migration that %s leaves the database as it was", async (_fault, migration, message) => {
  const { driver, column } = await openFirstVersion();

  await expect(openDatabase(driver, [FIRST, migration])).rejects.toThrow(message);

  expect(await column("select id from parent")).toEqual([1]);
  expect(await column("pragma user_version")).toEqual([1]);
});

test("a database from a newer app is refused", async () => {
  const { driver } = await openFirstVersion();

  await expect(openDatabase(driver, [])).rejects.toThrow("newer Stillnear");
});

test("a failing write does not undo one that overlaps it", async () => {
  const { db, column } = await openFirstVersion();

  await Promise.allSettled([
    db.write((tx) => addParent(tx, 2)),
    db.write(async (tx) => {
      await addParent(tx, 3);
      throw new Error("interrupted");
    }),
    db.write((tx) => addParent(tx, 4)),
  ]);

  expect(await column("select id from parent")).toEqual([1, 2, 4]);
});

test("a full disk is named as the cause", async () => {
  const { db, driver } = await openFirstVersion();
  await driver.runScript("pragma max_page_count = 4");

  const error = await db
    .write((tx) => addParent(tx, 2, "x".repeat(100_000)))
    .catch((cause) => cause);

  expect(explainFailure(error)).toMatch("storage is full");
});

test("the user's own words are not mistaken for the cause", async () => {
  const { db } = await openFirstVersion();

  const error = await db.write((tx) => addParent(tx, 1, "my disk is full")).catch((cause) => cause);

  expect(explainFailure(error)).toMatch("Something went wrong");
});
