// expo-file-system, in memory. A `content://` address has the limits of a folder picked on Android.

/** Each file's contents by address. A folder's are null. */
export const disk = new Map();

export const Paths = {
  document: "file:///documents",
  cache: { uri: "file:///cache" },
  availableDiskSpace: 0,
};

export function resetDisk() {
  disk.clear();
  Paths.availableDiskSpace = 1e9;
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    if (parts.length > 1) this.refuseIfPicked("Joining a name");
  }
  get exists() {
    return disk.has(this.uri);
  }
  get name() {
    return this.uri.startsWith("content:") ? "msf:1000042" : this.uri.split("/").at(-1);
  }
  get addresses() {
    return [...disk.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }
  refuseIfPicked(what) {
    if (this.uri.startsWith("content:"))
      throw new Error(`${what} does not work in a picked folder`);
  }
  delete() {
    if (!this.exists) throw new Error("path does not exist");
    for (const uri of this.addresses) disk.delete(uri);
  }
  async copy(destination) {
    await Promise.resolve();
    if (!this.exists || destination.exists) throw new Error("cannot copy");
    for (const uri of this.addresses)
      disk.set(uri.replace(this.uri, destination.uri), disk.get(uri));
  }
  async move(destination) {
    await this.copy(destination);
    this.delete();
    this.uri = destination.uri;
  }
}

export class File extends Entry {
  get size() {
    return Buffer.from(disk.get(this.uri)).length;
  }
  write = (contents) => void disk.set(this.uri, contents);
  textSync = () => disk.get(this.uri);
  text = async () => disk.get(this.uri);
  bytes = async () => disk.get(this.uri);
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  create() {
    this.refuseIfPicked("create");
    disk.set(this.uri, null);
  }
  createDirectory(name) {
    const folder = new Directory(`${this.uri}/${name}`);
    if (folder.exists) throw new Error("already exists");
    disk.set(folder.uri, null);
    return folder;
  }
  createFile(name, mimeType) {
    // Without its type, Android takes a file for text and names it so.
    return new File(`${this.uri}/${mimeType ? name : `${name}.txt`}`);
  }
  list() {
    const names = this.addresses
      .map((uri) => uri.slice(this.uri.length + 1))
      .filter((name) => /^[^/]+$/.test(name));
    return names.map((name) => new File(`${this.uri}/${name}`));
  }
}
