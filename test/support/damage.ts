import { select } from "./services";

export const PAGE_BYTES = 4096;

/** Replaces the database's file with what `harm` makes of it, and returns that. */
export function damageFile({ driver }, harm) {
  const damaged = harm(driver.exportBytes());
  driver.replaceBytes(damaged);
  return damaged;
}

export const emptied = () => new Uint8Array();

export const withPageZeroed = (page) => (file) =>
  file.fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES);

/** Zeroes the first page of a table or an index. */
export async function damageTable(services, name) {
  return damageFile(services, withPageZeroed(await firstPageOf(services, name)));
}

/** Changes one letter of an id in one table or index alone. SQLite reads on without a word. */
export async function garbleId(services, name, id) {
  const start = ((await firstPageOf(services, name)) - 1) * PAGE_BYTES;
  damageFile(services, (file) => {
    const at = Buffer.from(file).indexOf(id, start);
    return file.fill("z".charCodeAt(0), at, at + 1);
  });
}

async function firstPageOf(services, name) {
  const [[page]] = await select(
    services,
    "select rootpage from sqlite_schema where name = ?",
    name,
  );
  return page;
}

/** Makes one photo's file refuse to be deleted. Returns how to let it go. */
export function holdFile({ photos }, held) {
  const { remove } = photos;
  photos.remove = (path) => (path === held ? Promise.reject(new Error("in use")) : remove(path));
  return () => (photos.remove = remove);
}
