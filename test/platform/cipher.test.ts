import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { toUtf8 } from "@/domain/bytes";
import { createCipher } from "@/platform/cipher";
import { givenPerson } from "../support/builders";
import { unreleased } from "../support/fakeCrypto";
import { backUp, PASSPHRASE } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { createTestServices } from "../support/services";

jest.mock("expo-crypto", () => jest.requireActual("../support/fakeCrypto"));

const cipher = createCipher();
const KEY = new Uint8Array(32).fill(7);
const PATH = toUtf8("journal.sealed");
const seal = () => cipher.seal(KEY, Uint8Array.of(1, 2, 3), PATH);

test("what is unsealed has none of old Android's spare zeros", async () => {
  expect([...(await cipher.unseal(KEY, await seal(), PATH))]).toEqual([1, 2, 3]);
});

test("other additional data is refused", async () => {
  await expect(cipher.unseal(KEY, await seal(), toUtf8("other"))).rejects.toMatchObject({
    name: "OperationError",
  });
});

test.each([
  ["succeeds", (sealed) => sealed],
  ["fails", (sealed) => sealed.reverse()],
  ["cannot start", (sealed) => sealed.slice(0, 5)],
])("every native object is released when unsealing %s", async (_outcome, change) => {
  await Promise.allSettled([cipher.unseal(KEY, change(await seal()), PATH)]);

  expect(unreleased.size).toBe(0);
});

describe("a backup that the phone sealed, opened by the Node script in docs/backups.md", () => {
  let services, photo, scratch;
  const opened = (path) => readFileSync(join(scratch, "opened", path));

  beforeAll(async () => {
    services = { ...(await createTestServices()), cipher };
    [photo] = await givenPhotos(services, await givenPerson(services, { name: "Zoë" }), 1);
    await backUp(services);

    scratch = mkdtempSync(join(tmpdir(), "stillnear-"));
    mkdirSync(join(scratch, "sealed/photos"), { recursive: true });
    for (const [path, bytes] of services.backupFolders.files)
      writeFileSync(join(scratch, "sealed", path), bytes);
    const [, script] = readFileSync("docs/backups.md", "utf8").match(/```js\n(.*?)```/s);
    writeFileSync(join(scratch, "unseal.mjs"), script);
    const options = { cwd: scratch, input: `${PASSPHRASE}\n` };
    execFileSync(process.execPath, ["unseal.mjs", "sealed", "opened"], options);
  });
  afterAll(() => rmSync(scratch, { recursive: true }));

  test("has the journal", () => {
    expect(JSON.parse(opened("journal.json")).people).toMatchObject([{ name: "Zoë" }]);
  });

  test("has the photo", () => {
    const path = `photos/${photo}.jpg`;

    expect([...opened(path)]).toEqual([...services.photos.files.get(path)]);
  });

  test("took the full cost of a key", () => {
    const seal = JSON.parse(readFileSync(join(scratch, "sealed/stillnear.json")));

    expect(seal.scrypt).toEqual({ N: 32768, r: 8, p: 1 });
  });
});
