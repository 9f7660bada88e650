import { Directory, File, Paths } from "expo-file-system";
import { createSetAside } from "@/platform/setAside";
import { resetDisk } from "../support/fakeFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("../support/fakeFileSystem"));
jest.mock("expo-sqlite", () => ({}));

const FILES = ["journal.db-wal", "journal.db", "photos/a.jpg"];

let folder, setAside;
beforeEach(() => {
  resetDisk();
  folder = new Directory(Paths.document, "journal");
  new Directory(folder, "photos").create({ intermediates: true });
  for (const path of [...FILES, "crash-reports.jsonl"]) write(path);
  setAside = createSetAside(folder);
});

const write = (path) => new File(folder, path).write(new TextEncoder().encode(path));
const exists = (path) => new File(folder, path).exists;

test("nothing is set aside at first", async () => {
  expect(await setAside.list()).toEqual([]);
});

describe("a journal that was moved", () => {
  beforeEach(() => setAside.moveJournal("first"));

  test("leaves no database, log or photo in its place", () => {
    expect([...FILES, "crash-reports.jsonl"].filter(exists)).toEqual(["crash-reports.jsonl"]);
  });

  test("stays inside the folder that is kept out of cloud backups", () => {
    expect(exists("damaged/first/journal.db")).toBe(true);
  });

  test("can be read", async () => {
    const [journal] = await setAside.list();

    expect(Buffer.from(await journal.read("photos/a.jpg")).toString()).toBe("photos/a.jpg");
  });

  test("is not overwritten by a second", async () => {
    write("photos/a.jpg");

    await setAside.moveJournal("second");

    expect(await setAside.list()).toMatchObject([{ paths: FILES }, { paths: ["photos/a.jpg"] }]);
  });

  test("is deleted without touching the new journal", async () => {
    write("journal.db");

    await setAside.clear();

    expect([await setAside.list(), exists("journal.db")]).toEqual([[], true]);
  });
});
