import { readdirSync, readFileSync } from "node:fs";
import { generateSQLiteDrizzleJson } from "drizzle-kit/api";
import * as schema from "@/db/schema";

const FOLDER = "src/db/migrations/meta";

test("the schema has no change that lacks a migration", async () => {
  const latest = readdirSync(FOLDER).findLast((name) => name.endsWith("snapshot.json"));
  const migrated = JSON.parse(readFileSync(`${FOLDER}/${latest}`, "utf8"));

  const declared = await generateSQLiteDrizzleJson(schema, undefined, "snake_case");

  expect(declared.tables).toEqual(migrated.tables);
});
