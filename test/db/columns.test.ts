import { getTableColumns, getTableName } from "drizzle-orm";
import { insertRows } from "@/db/insertRows";
import { TABLES } from "@/db/records";
import * as schema from "@/db/schema";
import { LIST_NAMES, RECORDS } from "@/domain/backup/format";
import { createTestServices, select } from "../support/services";

/** What a restore works out again. A new column goes in the backup, or here. */
const DERIVED = {
  people: ["firstContactDay", "lastContactDay", "lastContactAt", "score"],
  contacts: ["sequence"],
  stageChanges: ["sequence"],
  reminders: ["state", "dueAt", "notifyAt", "notificationId"],
  photos: ["sequence", "personId", "archiveId"],
};

test.each(LIST_NAMES)("a backup leaves out only the derived columns of %s", (name) => {
  const leftOut = Object.keys(getTableColumns(TABLES[name])).filter(
    (field) => !(field in RECORDS[name].shape),
  );

  expect(leftOut).toEqual(DERIVED[name] ?? []);
});

test("a backup has a list for every table of records", () => {
  const listed = LIST_NAMES.map((name) => TABLES[name]);
  const others = Object.values(schema).filter((table) => !listed.includes(table));

  expect(others.map(getTableName).sort()).toEqual(["device_state", "score_history", "settings"]);
});

test("rows inserted together keep a field that the first one lacks", async () => {
  const services = await createTestServices();
  const createdAt = services.clock.now();

  await services.db.write((tx) =>
    insertRows(tx, schema.archives, [
      { id: "a", createdAt },
      { id: "b", createdAt, reason: "moved" },
    ]),
  );

  expect(await select(services, "select reason from archives order by id")).toEqual([
    ["other"],
    ["moved"],
  ]);
});
