// expo-file-system, in memory. It refuses whatever either system refuses, and a `content://`
// address has the limits of a folder picked on Android.

/** Each file's contents by address. A folder's are null, and one that holds a file need not be set. */
export const disk = new Map();

/** How the phone behaves. A test may change it. */
export const quirks = {};

const MIME_TYPES = { json: "application/json", jpg: "image/jpeg", pdf: "application/pdf" };
const mimeTypeOf = (name) => MIME_TYPES[name.split(".").at(-1)];
const parentOf = (address) => address.slice(0, address.lastIndexOf("/"));
const realNameOf = (address) => address.split("/").at(-1);
const within = (address) => [...disk.keys()].filter((one) => one.startsWith(`${address}/`));
const isFile = (address) => disk.has(address) && disk.get(address) !== null;
const isFolder = (address) => disk.get(address) === null || within(address).length > 0;

class Entry {
  constructor(...parts) {
    this.address = parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");
    if (parts.length > 1) this.refuseIfPicked("Joining a name");
  }
  get isPicked() {
    return this.address.startsWith("content:");
  }
  get name() {
    return this.isPicked && quirks.hidesNames ? "msf:1000042" : realNameOf(this.address);
  }
  /** A provider may hand out a pipe, which has no size, and learn a new file's size only later. */
  get isStreamed() {
    return this.isPicked && quirks.streamsFiles;
  }
  refuseIfPicked(what) {
    if (this.isPicked) throw new Error(`${what} does not work in a picked folder`);
  }
  refuseIfMissing() {
    if (!this.exists) throw new Error(`${this.address} does not exist`);
  }
  refuseWithoutParent() {
    if (!isFolder(parentOf(this.address))) throw new Error(`${this.address} has no parent folder`);
  }
  delete() {
    this.refuseIfMissing();
    for (const address of [this.address, ...within(this.address)]) disk.delete(address);
    disk.set(parentOf(this.address), null);
  }
  async copy(destination, options) {
    await this.copyTo(destination, options);
  }
  async move(destination, options) {
    const target = await this.copyTo(destination, options);
    this.delete();
    this.address = target.address;
  }
  async copyTo(destination, { overwrite = false } = {}) {
    await Promise.resolve();
    this.refuseIfMissing();
    destination.refuseIfPicked("Copying");
    if (this instanceof Directory && destination instanceof File) throw new Error("not a folder");
    const goesInside =
      destination instanceof Directory && (this instanceof File || destination.exists);
    const target = goesInside
      ? new this.constructor(destination, realNameOf(this.address))
      : destination;
    target.refuseWithoutParent();
    if (target.exists && !overwrite) throw new Error(`${target.address} already exists`);
    if (target.exists) target.delete();
    for (const address of [this.address, ...within(this.address)])
      disk.set(target.address + address.slice(this.address.length), disk.get(address) ?? null);
    if (this instanceof File && this.isStreamed) disk.set(target.address, "");
    return target;
  }
}

export class File extends Entry {
  get uri() {
    return this.address;
  }
  get exists() {
    return isFile(this.address);
  }
  get size() {
    if (!this.exists) return null;
    return this.isStreamed ? 0 : this.contents().length;
  }
  get type() {
    return mimeTypeOf(this.address) ?? (this.isPicked ? "application/octet-stream" : null);
  }
  contents() {
    this.refuseIfMissing();
    return Buffer.from(disk.get(this.address));
  }
  write(contents) {
    if (!this.exists) this.refuseIfPicked("Writing a file that was not created");
    this.refuseWithoutParent();
    if (isFolder(this.address)) throw new Error(`${this.address} is a folder`);
    disk.set(this.address, contents.slice(0, quirks.longestWrite));
  }
  textSync = () => this.contents().toString();
  text = async () => this.textSync();
  bytes = async () => new Uint8Array(this.contents());
  base64 = async () => this.contents().toString("base64");
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  get uri() {
    return `${this.address}/`;
  }
  get exists() {
    return isFolder(this.address);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    this.refuseIfPicked("create");
    if (isFile(this.address) || (this.exists && !idempotent)) throw new Error("already exists");
    if (!intermediates) this.refuseWithoutParent();
    disk.set(this.address, null);
  }
  createDirectory(name) {
    return new Directory(this.addChild(name, null));
  }
  createFile(name, mimeType) {
    // Android adds the type's own ending to a name that does not agree with it.
    const agrees = [mimeTypeOf(name), "application/octet-stream"].includes(
      mimeType ?? "text/plain",
    );
    return new File(this.addChild(this.isPicked && !agrees ? `${name}.txt` : name, ""));
  }
  addChild(name, contents) {
    this.refuseIfMissing();
    if (name.includes("/")) throw new Error("child name must be a single path segment");
    const address = `${this.address}/${name}`;
    const isTaken = isFile(address) || isFolder(address);
    if (isTaken && this.isPicked) return this.addChild(`${name} (1)`, contents);
    if (isTaken) throw new Error("already exists");
    disk.set(address, contents);
    return address;
  }
  list() {
    this.refuseIfMissing();
    const names = within(this.address).map((one) => one.slice(this.uri.length).split("/")[0]);
    return [...new Set(names)]
      .map((name) => this.uri + name)
      .map((address) => (isFile(address) ? new File(address) : new Directory(address)));
  }
}

export const Paths = {
  get document() {
    return new Directory("file:///documents");
  },
  get cache() {
    return new Directory("file:///cache");
  },
};

export function resetDisk() {
  disk.clear();
  for (const name of ["documents", "cache", "journal"]) disk.set(`file:///${name}`, null);
  Object.assign(quirks, { hidesNames: true, streamsFiles: false, longestWrite: Infinity });
  Paths.availableDiskSpace = 1e9;
}

resetDisk();
