// A mock of expo-file-system over a temporary directory. It throws where the Swift source throws.
import { createHash } from "node:crypto";
import fs from "node:fs";
import nodePath from "node:path";
import { createTemporaryDirectory } from "../fakes/fakeFiles";

export const FileMode = { ReadOnly: "r", Append: "wa" };
const OPEN_FLAGS = { r: fs.constants.O_RDONLY, wa: fs.constants.O_WRONLY | fs.constants.O_APPEND };

class FileSystemEntry {
  constructor(root, ...segments) {
    const rootUri = root.uri ?? root;
    if (!rootUri.startsWith("file://")) throw new Error(`Not a file URI: ${rootUri}`);
    this.path = nodePath.join(rootUri.slice("file://".length), ...segments);
    this.uri = `file://${this.path}`;
    this.name = nodePath.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get parentDirectory() {
    return new Directory(this, "..");
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends FileSystemEntry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Already exists: ${this.uri}`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) =>
        entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name),
      );
  }
}

export class File extends FileSystemEntry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  get md5() {
    return this.exists ? createHash("md5").update(fs.readFileSync(this.path)).digest("hex") : null;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(this.parentDirectory.path, { recursive: true });
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async base64() {
    return fs.readFileSync(this.path, "base64");
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`Already exists: ${destination.uri}`);
    fs.renameSync(this.path, destination.path);
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, OPEN_FLAGS[mode]);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

const containerUri = `file://${createTemporaryDirectory()}`;
for (const name of ["Documents", "Library/Caches", "tmp"])
  new Directory(containerUri, name).create({ intermediates: true });

export const Paths = {
  document: new Directory(containerUri, "Documents"),
  cache: new Directory(containerUri, "Library/Caches"),
};
