import { readFileSync } from "node:fs";
import { applyArchiveEdit } from "@/actions/archives/archiveEdits";
import { createNodeServices } from "../../dev/standIns/nodeServices";
import { someWords } from "../support/archives";
import { launch } from "../support/builders";
import { ERASURES, SECRET } from "../support/erasures";
import { createTestServices, NOW, select } from "../support/services";
import { watchDatabaseFiles } from "../support/traces";

test.each(ERASURES)("$name is in no file after $way", async ({ write, erase }) => {
  const services = await createTestServices();
  const filesHold = watchDatabaseFiles(services);
  const written = await write(services);
  expect(filesHold(SECRET)).toBe(true);

  await erase(services, written);

  expect(filesHold(SECRET)).toBe(false);
  expect(JSON.stringify(services.reminders.pending())).not.toContain(SECRET);
});

test("a letter that the first release stored is in no file once it is reworded", async () => {
  const services = await createNodeServices(
    NOW,
    readFileSync("test/fixtures/release-1/journal.db"),
  );
  await launch(services);
  const filesHold = watchDatabaseFiles(services);
  const [[id, opening]] = await select(
    services,
    "select id, substr(letter, 1, 40) from archives where finished_at order by length(letter) desc",
  );
  expect(filesHold(opening)).toBe(true);

  await applyArchiveEdit(services, id, someWords());

  expect(filesHold(opening)).toBe(false);
});
